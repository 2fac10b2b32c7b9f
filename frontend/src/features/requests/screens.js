import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestsScreen } from './RequestsScreen';

export default {
  Requests: { component: RequestsScreen, path: 'requests' },
  RequestDetail: { component: RequestDetailScreen, path: 'requests/:requestId' },
};
