// A notice is written when it is sent, so it follows the reader's address, language and toggles as they are then.
// It never quotes a title, comment or message: those can hold amounts and tenants' names.
import { formatDay, formatMonth } from '#common/format.js';
import { isOverdue } from '#common/requests.js';
import { findRequest } from '../../models/requests.js';
import { hasRows } from '../../models/rows.js';
import { SIDES } from '../../models/threads.js';
import { selectAccounts } from '../../models/users.js';
import { visible } from '../../models/visibility.js';
import { translator } from '../../support/translate.js';

/** `compose(reader, t)` gives `{topic, path, values?, facts?}`, or nothing if the notice no longer holds. */
async function mailNotice(ctx, userId, toggle, compose) {
  const reader = await selectAccounts(ctx).where('users.id', '=', userId).executeTakeFirst();
  if (!reader?.[toggle]) return;
  const t = translator(reader.language);
  const notice = await compose({ ...reader, language: reader.language ?? 'ja' }, t);
  if (!notice) return;

  const replace = { company: reader.companyName, name: reader.displayName, ...notice.values };
  const say = (key) => t(`notices.${key}`, { replace });
  const paragraphs = [
    say('greeting'),
    say(`${notice.topic}.text`),
    notice.facts?.filter(Boolean).join('\n'),
    `${say('open')}\n${ctx.settings.publicUrl}/app/${notice.path}`,
    say('footer'),
  ];
  await ctx.mailer.send({
    to: reader.email,
    subject: say('subjectPrefix') + say(`${notice.topic}.subject`),
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
}

const isPending = ({ status }) => status === 'pending';

const STILL_HOLDS = {
  reminded: isPending,
  dueSoon: (request) => isPending(request) && !isOverdue(request),
  overdue: isPending,
};

export const mailRequestNotice = (ctx, { topic, userId, requestId }) =>
  mailNotice(ctx, userId, 'notifyRequests', async (reader, t) => {
    const request = await findRequest(ctx, reader, requestId);
    if (STILL_HOLDS[topic]?.(request) === false) return;
    const { type, propertyName, ownerName, dueDate } = request;
    return {
      topic,
      path: `requests/${requestId}`,
      values: { owner: ownerName },
      facts: [
        t('notices.type', { value: t(`terms.requestType.${type}`) }),
        t('notices.property', { value: propertyName }),
        dueDate && isPending(request) && t('notices.dueDate', { value: formatDay(dueDate, reader.language) }),
      ],
    };
  });

export const mailReportNotice = (ctx, { topic, userId, month }) =>
  mailNotice(ctx, userId, 'notifyReports', async ({ companyId, language }) => {
    if (!(await hasRows(ctx, 'reports', { companyId, ownerId: userId, status: 'published', month }))) return;
    return { topic, path: `reports?month=${month}`, values: { month: formatMonth(month, language) } };
  });

export const mailDigest = (ctx, { userId }) =>
  mailNotice(ctx, userId, 'notifyMessages', async (reader) => {
    const { unread } = SIDES[reader.role];
    const { count } = await visible(ctx, reader, 'threads')
      .select((eb) => eb.fn.sum(unread).as('count'))
      .executeTakeFirstOrThrow();
    if (Number(count) > 0) return { topic: 'unread', path: 'chat', values: { number: count } };
  });
