export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen.jsx';
export { PermissionsScreen } from './screens/PermissionsScreen.jsx';
export { SettingsScreen } from './screens/SettingsScreen.jsx';
