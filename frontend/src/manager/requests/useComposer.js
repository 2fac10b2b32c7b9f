import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { pick } from '#common/collections.js';
import { MAX_ATTACHMENTS } from '#common/limits.js';
import { attachment, id } from '#common/schemas/fields.js';
import { requestFields } from '#common/schemas/requests.js';
import { useConfirm } from '../../contexts/DialogContext';
import { requestFacts } from '../../features/requests/useDecision';
import { showSuccess, useRefresh } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProperty } from '../../hooks/useProperties';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { useDelivery } from './useDelivery';

// Each attachment holds a picked `file`, or the `media` of the request being reissued.
const composed = requestFields.extend({
  ownerId: id,
  documents: z
    .array(attachment.pick({ title: true, docType: true }).extend({ file: z.any() }))
    .max(MAX_ATTACHMENTS),
  pictures: z.array(z.any()).max(MAX_ATTACHMENTS),
});

const BLANK = {
  type: 'repair_quote',
  roomId: null,
  title: '',
  body: '',
  amount: '',
  dueDate: '',
  documents: [],
  pictures: [],
};

function startingValues({ ownerId = null, propertyId = null, earlier }) {
  if (!earlier) return { ...BLANK, ownerId, propertyId };
  return {
    ...BLANK,
    ...pick(earlier, ['ownerId', 'propertyId', 'roomId', 'type', 'title', 'body', 'amount']),
    pictures: earlier.media.map((media) => ({ media })),
  };
}

/** A forgotten quotation cannot be added afterwards, so having none is said too. */
const attachmentSummary = (t, { documents, pictures }) =>
  [
    ...documents.map(({ title }) => title),
    ...(pictures.length > 0 ? [t('requests.composer.pictureCount', { count: pictures.length })] : []),
  ].join('\n') || t('requests.composer.noAttachments');

/** The composer's form and its `send`. */
export function useComposer(start) {
  const navigation = useNavigation();
  const { t, day } = useText();
  const confirm = useConfirm();
  const refresh = useRefresh();
  const form = useSchemaForm(composed, startingValues(start));
  const release = useDiscardGuard(form.dirty);
  const { data: property } = useProperty(form.watch('propertyId'));
  const { deliver, progress } = useDelivery(start.earlier?.id);

  const askToSend = (values) =>
    confirm({
      title: t('requests.composer.confirm'),
      message: t('requests.composer.frozen'),
      facts: [
        [t('requests.owner'), property?.ownerName],
        ...requestFacts(t, {
          ...values,
          propertyName: property?.name,
          roomLabel: property?.rooms.find((room) => room.id === values.roomId)?.label,
        }),
        [t('requests.dueDate'), values.dueDate && day(values.dueDate)],
        [t('requests.attachments'), attachmentSummary(t, values)],
      ],
      confirmLabel: t('requests.composer.send'),
    });

  const offerSentVersion = (request) =>
    confirm({
      title: t('requests.composer.sentBefore.title'),
      message: t('requests.composer.sentBefore.hint'),
      facts: requestFacts(t, request),
      confirmLabel: t('requests.composer.sentBefore.open'),
    });

  const send = form.submit(async (values) => {
    if (!(await askToSend(values))) return;
    const { request, asComposed } = (await deliver(values)) ?? {};
    if (!request) return;
    refresh('requests', 'home');
    if (asComposed) showSuccess(t('requests.composer.sent'));
    else if (!(await offerSentVersion(request))) return;
    release();
    navigation.replace('RequestDetail', { requestId: request.id });
  });

  return { form, rooms: property?.rooms ?? [], send, progress };
}
