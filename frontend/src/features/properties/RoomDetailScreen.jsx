import { Button } from '../../components/Button';
import { Card, Facts, Section } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text, Yen } from '../../components/Text';
import { useUser } from '../../contexts/SessionContext';
import { useProperty, useRoom } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { RoomStatus } from './RoomStatus';
import { areaText } from './roomText';

const yen = (amount) => <Yen amount={amount} bold />;

function ContractCard({ contract, onEdit }) {
  const { t, day } = useText();
  return (
    <Card testID="contract">
      <Facts
        items={[
          [t('properties.tenant'), contract.tenantLabel],
          [t('properties.startDate'), day(contract.startDate)],
          [t('properties.endDate'), contract.endDate ? day(contract.endDate) : t('properties.openEnded')],
          [t('properties.contractRent'), yen(contract.rent)],
          [t('properties.deposit'), yen(contract.deposit)],
        ]}
      />
      {onEdit && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('properties.editContract')}
          onPress={onEdit}
          testID="edit-contract"
        />
      )}
    </Card>
  );
}

function RoomFacts({ room }) {
  const { t } = useText();
  const status = <RoomStatus room={room} />;
  return (
    <Card testID="room">
      <Facts
        items={[
          [t('properties.status'), status],
          [t('properties.layout'), room.layout],
          [t('properties.area'), areaText(room)],
          [t('properties.askingRent'), yen(room.rent)],
        ]}
      />
    </Card>
  );
}

export function RoomDetailScreen({ route, navigation }) {
  const { t } = useText();
  const { roomId } = route.params;
  const query = useRoom(roomId);
  const { data: property } = useProperty(query.data?.propertyId);
  const editable =
    useUser().role === 'manager' && Boolean(property) && !property.archivedAt && !query.data.archivedAt;
  const openContract = (contractId) => navigation.navigate('ContractForm', { roomId, contractId });
  const contractCard = (contract) => (
    <ContractCard
      key={contract.id}
      contract={contract}
      onEdit={editable && (() => openContract(contract.id))}
    />
  );
  const ended = query.data?.contracts?.filter(({ status }) => status === 'ended') ?? [];

  return (
    <Screen
      title={query.data?.label ?? t('properties.rooms')}
      subtitle={property?.name}
      actions={[
        editable && {
          icon: 'pencil-outline',
          label: t('properties.editRoom'),
          onPress: () => navigation.navigate('RoomForm', { roomId }),
          testID: 'edit-room',
        },
      ]}
    >
      <Loaded query={query} rows={2}>
        {(room) => (
          <>
            <RoomFacts room={room} />
            <Section title={t('properties.currentContract')}>
              {room.contract ? (
                contractCard(room.contract)
              ) : (
                <Text color="secondary">{t('properties.noContract')}</Text>
              )}
              {editable && !room.contract && (
                <Button
                  icon="plus"
                  label={t('properties.addContract')}
                  onPress={() => openContract()}
                  testID="add-contract"
                />
              )}
            </Section>
            {ended.length > 0 && (
              <Section title={t('properties.pastContracts')}>{ended.map(contractCard)}</Section>
            )}
            {property && (
              <Button
                variant="secondary"
                icon="chart-bar"
                label={t('properties.seeReports')}
                onPress={() =>
                  navigation.navigate('OwnerReports', {
                    ownerId: property.ownerId,
                    propertyId: property.id,
                    roomId,
                  })
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
