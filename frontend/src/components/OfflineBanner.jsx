import { nowInstant } from '#common/calendar.js';
import { formatTime } from '#common/format.js';
import { useLayout } from '../hooks/useLayout';
import { useSyncStatus } from '../hooks/useOutbox';
import { useText } from '../hooks/useText';
import { space } from '../styles/theme';
import { Notice } from './Notice';
import { Text } from './Text';

/** Says how fresh the screen is, as briefly as it can, since it takes room from every page. */
export function OfflineBanner() {
  const { offline, syncedAt } = useSyncStatus();
  const { t, instantDay } = useText();
  const { cramped } = useLayout();
  if (!offline) return null;
  const syncedToday = syncedAt && instantDay(syncedAt) === instantDay(nowInstant());
  const time = syncedAt && (syncedToday ? formatTime(syncedAt) : instantDay(syncedAt));
  return (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      role="status"
      testID="offline-banner"
      style={{ borderRadius: 0, paddingVertical: space.sm }}
    >
      <Text size={cramped ? 'caption' : 'small'} tone="amber">
        {time ? t('app.offlineSince', { time }) : t('app.offline')}
      </Text>
    </Notice>
  );
}
