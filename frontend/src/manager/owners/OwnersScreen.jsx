import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Segmented } from '../../components/fields/Segmented';
import { SearchField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useUser } from '../../contexts/SessionContext';
import { PropertyCard } from '../../features/properties/PropertyCard';
import { useOwners } from '../../hooks/useOwners';
import { usePropertySearch } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { InviteSheet } from './InviteSheet';

function OwnerList({ search, onOpen, onInvite }) {
  const { t } = useText();
  const query = useOwners();
  const items = useMemo(
    () =>
      query.data?.filter(({ displayName, email }) => matchesSearch(searchTextOf(displayName, email), search)),
    [query.data, search],
  );
  return (
    <List
      {...{ query, items }}
      header={
        <Button icon="account-plus-outline" label={t('owners.invite')} onPress={onInvite} testID="invite" />
      }
      empty={
        search
          ? { icon: 'magnify', title: t('app.noMatches') }
          : { icon: 'account-group-outline', title: t('owners.none'), hint: t('owners.noneHint') }
      }
      renderItem={(owner) => (
        <Group>
          <ListRow
            icon="account-outline"
            title={owner.displayName}
            subtitle={t('properties.count', { count: owner.propertyCount })}
            trailing={!owner.authId && <Badge tone="amber" label={t('owners.notJoined')} />}
            onPress={() => onOpen(owner.id)}
            testID="owner"
          />
        </Group>
      )}
    />
  );
}

function CompanyProperties({ search }) {
  const { t } = useText();
  const [q] = useDebounce(search, 250);
  return (
    <List
      query={usePropertySearch(q)}
      empty={
        q
          ? { icon: 'magnify', title: t('app.noMatches') }
          : {
              icon: 'office-building-outline',
              title: t('properties.none'),
              hint: t('owners.noPropertiesHint'),
            }
      }
      renderItem={(property) => <PropertyCard property={property} subtitle={property.ownerName} />}
    />
  );
}

export function OwnersScreen({ navigation }) {
  const { t } = useText();
  const [view, setView] = useState('owners');
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const open = (ownerId) => navigation.navigate('OwnerDetail', { ownerId });
  const views = [
    { value: 'owners', label: t('app.tabs.owners') },
    { value: 'properties', label: t('properties.title') },
  ];

  return (
    <Screen
      title={t('app.tabs.owners')}
      subtitle={useUser().companyName}
      scroll={false}
      actions={[
        {
          icon: 'cog-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
          testID: 'open-settings',
        },
      ]}
      toolbar={
        <>
          <Segmented
            bare
            label={t('owners.view')}
            options={views}
            value={view}
            onChange={setView}
            testID="view"
          />
          <SearchField label={t(`owners.search.${view}`)} value={search} onChange={setSearch} />
        </>
      }
    >
      {view === 'owners' ? (
        <OwnerList search={search} onOpen={open} onInvite={() => setInviting(true)} />
      ) : (
        <CompanyProperties search={search} />
      )}
      {inviting && <InviteSheet onInvited={open} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
