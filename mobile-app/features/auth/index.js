export { SignOutButton } from './components/SignOutButton.jsx';
export { SignInScreen } from './screens/SignInScreen.jsx';
