import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Group, ListRow } from '../../components/Card';
import { Text } from '../../components/Text';
import { useText } from '../../hooks/useText';
import { occupancyText } from './occupancyText';
import { useStyles } from './PropertyCard.styles';

const BUILDING_ICONS = {
  apartment: 'office-building-outline',
  house: 'home-outline',
  commercial: 'store-outline',
  other: 'domain',
};

export function Occupancy({ property }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${property.occupancy ?? 0}%` }]} />
      </View>
      <Text size="small" bold color="secondary">
        {occupancyText(t, property)}
      </Text>
    </>
  );
}

export function PropertyCard({ property, subtitle = property.addressText }) {
  const navigation = useNavigation();
  return (
    <Group>
      <ListRow
        icon={BUILDING_ICONS[property.buildingType]}
        tone="purple"
        title={property.name}
        subtitle={subtitle}
        onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}
        testID="property"
      >
        <Occupancy property={property} />
      </ListRow>
    </Group>
  );
}
