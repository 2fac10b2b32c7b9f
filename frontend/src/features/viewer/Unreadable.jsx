import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/States';
import { useText } from '../../hooks/useText';

export function Unreadable() {
  const { t } = useText();
  return (
    <ScrollView tabIndex={0}>
      <EmptyState
        icon="file-alert-outline"
        tone="amber"
        title={t('files.unreadable')}
        hint={t('files.unreadableHint')}
      />
    </ScrollView>
  );
}
