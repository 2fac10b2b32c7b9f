import { sumTotals } from '#common/reportTotals.js';
import { groupDigits } from '#common/yen.js';
import { showSuccess } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { publishDrafts } from '../../services/board';
import { totalFacts } from './Totals';
import { useConfirmedAction } from './useConfirmedAction';

export const counted = (t, key, { length }) => t(key, { count: length, number: groupDigits(length) });

/** The props of a button that publishes `drafts`, after asking with their `period` and totals. */
export function usePublishing(drafts, period, onPublished) {
  const { t } = useText();
  const { ask, busy } = useConfirmedAction(publishDrafts, {
    refresh: ['reports'],
    onSuccess({ reportIds }) {
      showSuccess(counted(t, 'board.publishedMany', reportIds));
      onPublished?.();
    },
  });
  const question = () => ({
    title: counted(t, 'board.publishManyTitle', drafts),
    message: t('board.publishHint'),
    facts: [[t('board.month'), period], ...totalFacts(t, sumTotals(drafts))],
    confirmLabel: t('board.publish'),
  });
  return {
    label: drafts.length > 0 ? counted(t, 'board.publishMany', drafts) : t('board.publish'),
    disabled: drafts.length === 0,
    busy,
    onPress: () => ask(question(), drafts),
  };
}
