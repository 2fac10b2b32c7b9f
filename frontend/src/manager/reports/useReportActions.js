import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { totalsOf } from '#common/reportTotals.js';
import { describeIssue } from '#common/schemas/fields.js';
import { reportContent, withReason } from '#common/schemas/reports.js';
import { useConfirm } from '../../contexts/DialogContext';
import { showError, showSuccess, useRefresh } from '../../hooks/useAction';
import { useShowReport } from '../../hooks/useBoard';
import { useText } from '../../hooks/useText';
import { correctReport, deleteDraft, publishDraft, saveDraft } from '../../services/board';
import { totalFacts } from '../parts/Totals';

const correctedContent = reportContent.extend(withReason.shape);

/**
 * `check()` gives the content if the values pass. After a failed check, `errors` (by field path) follow the typing,
 * and the first field at fault, which may be out of sight, takes the focus through `inputRefOf(path)`.
 */
function useChecks(schema, values) {
  const { t } = useText();
  const [firstIssue, setFirstIssue] = useState();
  const input = useRef(null);
  useEffect(() => void input.current?.focus(), [firstIssue]);
  const inputRefOf = useCallback(
    (path) => (path === firstIssue?.path.join('.') ? input : undefined),
    [firstIssue],
  );
  const errors = useMemo(() => {
    const issues = (firstIssue && schema.safeParse(values).error?.issues) || [];
    return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), describeIssue(t, message)]));
  }, [firstIssue, schema, values, t]);
  function check() {
    const { data, error } = schema.safeParse(values);
    setFirstIssue(error?.issues[0]);
    return data;
  }
  return { check, errors, inputRefOf };
}

/** The editor's buttons. A failure leaves the typing as it is, and shows in `failure` and `errors`. */
export function useReportActions({ property, month, report }, typing, onFinished) {
  const text = useText();
  const { t } = text;
  const confirm = useConfirm();
  const refresh = useRefresh();
  const showReport = useShowReport();
  const correcting = report?.status === 'published';
  const { check, errors, inputRefOf } = useChecks(
    correcting ? correctedContent : reportContent,
    typing.values,
  );

  const write = useMutation({
    mutationFn: ({ work }) => work(),
    onSuccess(result, { name }) {
      showSuccess(t(`board.done.${name}`));
      if (name !== 'save') onFinished();
    },
    onError(error, { values }) {
      // An upload kept with old typing may have been swept away, or be a colleague's from a draft that is gone.
      if (error.status === 404 && values.pdf) showError({ message: t('board.pdfGone') });
      else if (!error.temporary && !error.fields) showError(error);
    },
    onSettled: () => void refresh('reports'),
  });
  const run = (name, work) => write.mutate({ name, work, values: typing.values });

  function accept(result) {
    showReport(result);
    typing.settle(result);
    return result;
  }
  const store = async (content) =>
    accept(await saveDraft(report, { ...content, propertyId: property.id, month }));

  const agreed = (name, { facts = [], danger } = {}) =>
    confirm({
      title: t(`board.${name}Title`),
      message: t(`board.${name}Hint`),
      facts: [
        [t('board.owner'), property.ownerName],
        [t('board.property'), property.name],
        [t('board.month'), text.month(month)],
        ...facts,
      ],
      confirmLabel: t(`board.${name}`),
      danger,
    });

  /** Makes a handler that checks the values, asks with their totals, and then does `work(content)`. */
  const releasing = (name, work) => async () => {
    const content = check();
    if (!content) return;
    const facts = [...totalFacts(t, totalsOf(content.lines)), [t('board.reason'), content.reason]];
    if (await agreed(name, { facts })) run(name, () => work(content));
  };

  // What the server refused in a field holds only for the values that were sent.
  const refused = write.variables?.values === typing.values ? write.error?.fields : null;
  const allErrors = { ...refused, ...errors };
  const fieldFailure = Object.keys(allErrors).length > 0 && (allErrors.lines ?? t('board.checkFields'));

  return {
    check,
    errors: allErrors,
    inputRefOf,
    failure: fieldFailure || (write.error?.temporary && write.error.message),
    running: write.isPending ? write.variables.name : null,
    save() {
      const content = check();
      if (content) run('save', () => store(content));
    },
    publish: releasing('publish', async (content) =>
      showReport(await publishDraft(report && !typing.dirty ? report : await store(content))),
    ),
    correct: releasing('correct', async (content) =>
      accept(await correctReport(report, { ...content, clientId: typing.clientId })),
    ),
    async remove() {
      if (await agreed('remove', { danger: true }))
        run('remove', () => deleteDraft(report).then(typing.discard));
    },
    async discard() {
      if (await agreed('discard', { danger: true })) typing.discard();
    },
  };
}
