import { Group, ListRow } from '../components/Card';
import { Row } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Loaded } from '../components/States';
import { useUser } from '../contexts/SessionContext';
import { occupancyText, sumOccupancy } from '../features/properties/occupancyText';
import { RefusedDecisions } from '../features/requests/RefusedDecision';
import { useHome } from '../hooks/useHome';
import { useProperties } from '../hooks/useProperties';
import { useText } from '../hooks/useText';
import { CountCard, LatestCard, NoFigures } from './HomeCards';
import { NextUp } from './NextUp';

export function HomeScreen({ navigation }) {
  const { t } = useText();
  const user = useUser();
  const { data: properties = [] } = useProperties();
  const open =
    (...route) =>
    () =>
      navigation.navigate(...route);
  // A new `page` makes the params differ from last time, so Reports returns to All properties and to its top.
  const openMonth = (month) => navigation.navigate('Reports', { month, page: Date.now() });

  return (
    <Screen
      title={t('home.greeting', { name: user.displayName })}
      subtitle={user.companyName}
      actions={[
        {
          icon: 'cog-outline',
          label: t('settings.title'),
          onPress: open('Settings'),
          testID: 'open-settings',
        },
      ]}
    >
      <RefusedDecisions />
      <Loaded query={useHome()} rows={3}>
        {({ unread, pendingRequests, latest }) => (
          <>
            {latest ? (
              <LatestCard latest={latest} onPress={() => openMonth(latest.month)} />
            ) : (
              <NoFigures untouched={unread + pendingRequests + properties.length === 0} />
            )}
            <Row wrap gap="md" align="stretch">
              <CountCard
                icon="clipboard-check-outline"
                tone="amber"
                count={pendingRequests}
                label={t('home.pendingRequests')}
                onPress={open('Requests')}
                testID="home-requests"
              />
              <CountCard
                icon="forum-outline"
                tone="blue"
                count={unread}
                label={t('home.unread')}
                onPress={open('Chat')}
                testID="home-unread"
              />
            </Row>
          </>
        )}
      </Loaded>
      <NextUp />
      <Group>
        <ListRow
          icon="office-building-outline"
          tone="purple"
          title={t('properties.title')}
          subtitle={
            properties.length > 0 &&
            `${t('properties.count', { count: properties.length })}\n${occupancyText(t, sumOccupancy(properties))}`
          }
          onPress={open('Properties')}
          testID="home-properties"
        />
        <ListRow
          icon="cog-outline"
          tone="grey"
          title={t('settings.title')}
          subtitle={t('home.settingsHint')}
          onPress={open('Settings')}
          testID="home-settings"
        />
      </Group>
    </Screen>
  );
}
