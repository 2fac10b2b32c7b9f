import { SettingsScreen } from './SettingsScreen';

export default { Settings: { component: SettingsScreen, path: 'settings' } };
