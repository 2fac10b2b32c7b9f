import { OwnersScreen } from './OwnersScreen';

export default { Owners: { component: OwnersScreen, path: '' } };
