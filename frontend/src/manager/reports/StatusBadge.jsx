import { Badge } from '../../components/Badge';
import { useText } from '../../hooks/useText';

/** `status` is one of BOARD_STATUSES. */
export function StatusBadge({ status, revision }) {
  const { t } = useText();
  return (
    <Badge
      status={status === 'not_started' ? 'pending' : status}
      label={t(revision > 1 ? 'board.corrected' : `board.status.${status}`)}
      testID="report-status"
    />
  );
}
