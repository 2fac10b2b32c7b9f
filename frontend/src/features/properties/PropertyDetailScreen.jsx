import { Button } from '../../components/Button';
import { Card, Facts } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { useProperty } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { Occupancy } from './PropertyCard';
import { RoomStatus } from './RoomStatus';
import { contractSummary, roomSummary } from './roomText';

function RoomRow({ room, onPress }) {
  const text = useText();
  return (
    <Card onPress={onPress} testID={`room-${room.label}`}>
      <Row>
        <Row grow wrap spread>
          <Text bold size="heading" style={{ flexShrink: 1 }}>
            {room.label}
          </Text>
          <RoomStatus room={room} />
        </Row>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Text color="secondary">{roomSummary(room)}</Text>
      {room.contract && (
        <Text size="small" color="secondary">
          {contractSummary(text, room.contract)}
        </Text>
      )}
    </Card>
  );
}

function Overview({ property, isManager, editable, navigation }) {
  const { t } = useText();
  const { id: propertyId, ownerId } = property;
  return (
    <>
      <Notice tone="grey" message={property.archivedAt && t('properties.archivedHint')} />
      <Card>
        <Facts
          items={[
            isManager && [t('owners.owner'), property.ownerName],
            [t('properties.address'), property.addressText],
            [t('properties.buildingType'), t(`terms.buildingType.${property.buildingType}`)],
            isManager && [t('properties.code'), property.code],
          ]}
        />
        <Occupancy property={property} />
      </Card>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="chart-bar"
          label={t('properties.seeReports')}
          onPress={() => navigation.navigate('OwnerReports', { propertyId, ownerId })}
        />
        {editable && (
          <Button
            grow
            variant="secondary"
            icon="clipboard-plus-outline"
            label={t('owners.sendRequest')}
            onPress={() => navigation.navigate('RequestComposer', { propertyId, ownerId })}
          />
        )}
      </Row>
      <Text heading size="heading">
        {t('properties.rooms')}
      </Text>
    </>
  );
}

export function PropertyDetailScreen({ route, navigation }) {
  const { t } = useText();
  const { propertyId } = route.params;
  const query = useProperty(propertyId);
  const property = query.error?.status === 404 ? undefined : query.data;
  const isManager = useUser().role === 'manager';
  const editable = isManager && Boolean(property) && !property.archivedAt;

  return (
    <Screen
      title={property?.name ?? t('properties.title')}
      scroll={false}
      actions={[
        editable && {
          icon: 'pencil-outline',
          label: t('properties.editProperty'),
          onPress: () => navigation.navigate('PropertyForm', { propertyId }),
          testID: 'edit-property',
        },
      ]}
      footer={
        editable && (
          <Button
            icon="plus"
            label={t('properties.addRoom')}
            onPress={() => navigation.navigate('RoomForm', { propertyId })}
            testID="add-room"
          />
        )
      }
    >
      <List
        query={query}
        items={property?.rooms ?? []}
        header={property && <Overview {...{ property, isManager, editable, navigation }} />}
        renderItem={(room) => (
          <RoomRow room={room} onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })} />
        )}
        empty={{ icon: 'door', title: t('properties.noRooms') }}
      />
    </Screen>
  );
}
