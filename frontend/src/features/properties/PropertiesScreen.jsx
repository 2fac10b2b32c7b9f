import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { PropertyCard } from './PropertyCard';

export function PropertiesScreen({ route }) {
  const { t } = useText();
  return (
    <Screen title={t('properties.title')} scroll={false}>
      <List
        query={useProperties({ ownerId: route.params?.ownerId })}
        renderItem={(property) => <PropertyCard property={property} />}
        empty={{
          icon: 'office-building-outline',
          title: t('properties.none'),
          hint: t('properties.noneHint'),
        }}
      />
    </Screen>
  );
}
