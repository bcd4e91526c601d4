export { DeleteAccountScreen } from './screens/DeleteAccountScreen.jsx';
export { ExportScreen } from './screens/ExportScreen.jsx';
export { PrivacyScreen } from './screens/PrivacyScreen.jsx';
export { UnpairScreen } from './screens/UnpairScreen.jsx';
