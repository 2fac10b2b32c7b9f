import { useState } from 'react';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/fields/Toggle';
import { Row } from '../../components/Layout';
import { useBoardDrafts } from '../../hooks/useBoard';
import { useText } from '../../hooks/useText';
import { counted, usePublishing } from '../parts/usePublishing';
import { useStyles } from './Board.styles';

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
  const publishing = usePublishing(chosen, text.month(month));
  return (
    <Row wrap>
      <Checkbox
        label={counted(text.t, 'board.selectAll', drafts)}
        value={chosen.length === drafts.length}
        onChange={(ticked) => set(drafts, ticked)}
        style={styles.all}
        testID="select-drafts"
      />
      <Button {...publishing} style={styles.publish} testID="publish-selected" />
    </Row>
  );
}
