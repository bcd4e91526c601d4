export { CoupleHeader } from './components/CoupleHeader.jsx';
export { HomeScreen } from './screens/HomeScreen.jsx';
