import { PropertiesScreen } from './PropertiesScreen';
import { PropertyDetailScreen } from './PropertyDetailScreen';
import { RoomDetailScreen } from './RoomDetailScreen';

export default {
  Properties: { component: PropertiesScreen, path: 'properties' },
  PropertyDetail: { component: PropertyDetailScreen, path: 'properties/:propertyId' },
  RoomDetail: { component: RoomDetailScreen, path: 'rooms/:roomId' },
};
