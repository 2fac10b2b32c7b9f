import { Badge } from '../../components/Badge';
import { useText } from '../../hooks/useText';

export const RoomStatus = ({ room: { status } }) => (
  <Badge status={status} label={useText().t(`terms.roomStatus.${status}`)} />
);
