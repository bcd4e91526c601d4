export { PairingScreen } from './screens/PairingScreen.jsx';
