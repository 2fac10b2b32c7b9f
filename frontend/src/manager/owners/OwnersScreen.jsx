import { Group, ListRow } from '../../components/Card';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useOwners } from '../../hooks/useOwners';
import { useText } from '../../hooks/useText';

export function OwnersScreen() {
  const { t } = useText();
  return (
    <Screen title={t('app.tabs.owners')} scroll={false}>
      <List
        query={useOwners()}
        empty={{ icon: 'account-group-outline', title: t('app.noMatches') }}
        renderItem={(owner) => (
          <Group>
            <ListRow icon="account" title={owner.displayName} subtitle={owner.email} />
          </Group>
        )}
      />
    </Screen>
  );
}
