import { HomeScreen } from './HomeScreen';

export default { Home: { component: HomeScreen, path: '' } };
