import { useSyncStatus } from '../hooks/useOutbox';
import { useText } from '../hooks/useText';
import { space } from '../styles/theme';
import { Notice } from './Notice';
import { Text } from './Text';

export function OfflineBanner() {
  const { offline, syncedAt } = useSyncStatus();
  const { t, instant } = useText();
  if (!offline) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      role="status"
      testID="offline-banner"
      style={{ borderRadius: 0, paddingVertical: space.sm }}
    >
      <Text size="small" tone="amber">
        {syncedAt ? t('app.offlineSince', { time: instant(syncedAt) }) : t('app.offline')}
      </Text>
    </Notice>
  );
}
