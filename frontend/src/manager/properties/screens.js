import { ContractFormScreen } from './ContractFormScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { RoomFormScreen } from './RoomFormScreen';

export default {
  PropertyForm: { component: PropertyFormScreen, path: 'edit/property' },
  RoomForm: { component: RoomFormScreen, path: 'edit/room' },
  ContractForm: { component: ContractFormScreen, path: 'edit/contract' },
};
