import { ColleaguesScreen } from './ColleaguesScreen';
import { OwnerDetailScreen } from './OwnerDetailScreen';
import { OwnersScreen } from './OwnersScreen';

export default {
  Owners: { component: OwnersScreen, path: '' },
  OwnerDetail: { component: OwnerDetailScreen, path: 'owners/:ownerId' },
  Colleagues: { component: ColleaguesScreen, path: 'colleagues' },
};
