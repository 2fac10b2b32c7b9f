import shared from '../../features/requests/screens';
import { ComposerScreen } from './ComposerScreen';
import { SentRequestScreen } from './SentRequestScreen';

export default {
  RequestDetail: { ...shared.RequestDetail, component: SentRequestScreen },
  RequestComposer: { component: ComposerScreen, path: 'new-request' },
};
