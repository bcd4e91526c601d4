export { SignOutButton, SignOutEverywhereRow, SignOutRow } from './components/SignOutControls.jsx';
export { ChangeAddressScreen } from './screens/ChangeAddressScreen.jsx';
export { SignInScreen } from './screens/SignInScreen.jsx';
