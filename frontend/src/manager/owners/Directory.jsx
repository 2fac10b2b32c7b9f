// The company's owners and its properties, as two searchable lists.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { Badge } from '../../components/Badge';
import { Group, ListRow } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Occupancy, PropertyCard } from '../../features/properties/PropertyCard';
import { useOwners } from '../../hooks/useOwners';
import { usePropertySearch } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { NameAndCode, Table } from '../parts/Table';

export function OwnerList({ q, header }) {
  const { t } = useText();
  const navigation = useNavigation();
  const query = useOwners();
  const items = useMemo(
    () => query.data?.filter(({ displayName, email }) => matchesSearch(searchTextOf(displayName, email), q)),
    [query.data, q],
  );
  const opener = ({ id }) => ({
    onPress: () => navigation.navigate('OwnerDetail', { ownerId: id }),
    testID: 'owner',
  });
  const notJoined = (
    <Row>
      <Badge tone="amber" label={t('owners.notJoined')} />
    </Row>
  );
  const holdings = ({ propertyCount }) => t('properties.count', { count: propertyCount });

  return (
    <Table
      {...{ query, items, header, opener }}
      searched={q}
      empty={{ icon: 'account-group-outline', title: t('owners.none'), hint: t('owners.noneHint') }}
      columns={[
        { title: t('owners.name'), share: 1, main: true, text: ({ displayName }) => displayName },
        {
          title: t('entry.email'),
          share: 1,
          render: ({ email }) => (email ? <Text color="secondary">{email}</Text> : notJoined),
        },
        { title: t('properties.title'), width: 130, align: 'right', text: holdings },
      ]}
      renderCard={(owner) => (
        <Group>
          <ListRow
            icon="account-outline"
            title={owner.displayName}
            subtitle={holdings(owner)}
            {...opener(owner)}
          >
            {!owner.authId && notJoined}
          </ListRow>
        </Group>
      )}
    />
  );
}

export function PropertyList({ q, header }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Table
      query={usePropertySearch(q)}
      header={header}
      searched={q}
      empty={{
        icon: 'office-building-outline',
        title: t('properties.none'),
        hint: t('owners.noPropertiesHint'),
      }}
      opener={({ id }) => ({
        onPress: () => navigation.navigate('PropertyDetail', { propertyId: id }),
        testID: 'property',
      })}
      columns={[
        { title: t('properties.name'), share: 1, render: (property) => <NameAndCode {...property} /> },
        { title: t('owners.owner'), share: 1, text: ({ ownerName }) => ownerName },
        { title: t('properties.address'), share: 1, minor: true, text: ({ addressText }) => addressText },
        {
          title: t('properties.rooms'),
          width: 230,
          render: (property) => (
            <Column gap="xs">
              <Occupancy property={property} />
            </Column>
          ),
        },
      ]}
      renderCard={(property) => <PropertyCard property={property} subtitle={property.ownerName} />}
    />
  );
}
