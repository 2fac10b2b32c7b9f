import { Screen } from '../components/Screen';
import { EmptyState } from '../components/States';
import { useUser } from '../contexts/SessionContext';
import { useText } from '../hooks/useText';

export function HomeScreen() {
  const { t } = useText();
  const user = useUser();
  return (
    <Screen title={user.displayName} subtitle={user.companyName}>
      <EmptyState icon="home-city-outline" title={t('home.empty')} />
    </Screen>
  );
}
