import { useState } from 'react';
import { sumTotals } from '#common/reportTotals.js';
import { groupDigits } from '#common/yen.js';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/fields/Toggle';
import { Row } from '../../components/Layout';
import { useConfirm } from '../../contexts/DialogContext';
import { showSuccess, useAction } from '../../hooks/useAction';
import { useBoardDrafts } from '../../hooks/useBoard';
import { useText } from '../../hooks/useText';
import { publishDrafts } from '../../services/board';
import { useStyles } from './Board.styles';
import { totalFacts } from './Totals';

/** Ticks are kept across searches, but `chosen` holds only drafts that match now, so nothing unseen is published. */
export function useDraftSelection(filter) {
  const { data: drafts = [] } = useBoardDrafts(filter);
  const [ids, setIds] = useState(new Set());
  function set(reports, ticked) {
    const next = new Set(ids);
    for (const { id } of reports) next[ticked ? 'add' : 'delete'](id);
    setIds(next);
  }
  return { drafts, chosen: drafts.filter(({ id }) => ids.has(id)), has: (id) => ids.has(id), set };
}

export function PublishBar({ month, selection: { drafts, chosen, set } }) {
  const styles = useStyles();
  const text = useText();
  const { t } = text;
  const confirm = useConfirm();
  const counted = (key, { length }) => t(key, { count: length, number: groupDigits(length) });
  const publishing = useAction(publishDrafts, {
    refresh: ['reports'],
    onSuccess: ({ reportIds }) => showSuccess(counted('board.publishedMany', reportIds)),
  });

  async function publish() {
    const question = {
      title: counted('board.publishManyTitle', chosen),
      message: t('board.publishHint'),
      facts: [[t('board.month'), text.month(month)], ...totalFacts(t, sumTotals(chosen))],
      confirmLabel: t('board.publish'),
    };
    if (await confirm(question)) publishing.mutate(chosen);
  }

  return (
    <Row wrap>
      <Checkbox
        label={counted('board.selectAll', drafts)}
        value={chosen.length === drafts.length}
        onChange={(ticked) => set(drafts, ticked)}
        style={styles.all}
        testID="select-drafts"
      />
      <Button
        label={chosen.length > 0 ? counted('board.publishMany', chosen) : t('board.publish')}
        disabled={chosen.length === 0}
        busy={publishing.isPending}
        onPress={publish}
        style={styles.publish}
        testID="publish-selected"
      />
    </Row>
  );
}
