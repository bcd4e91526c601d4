export { HomeScreen } from './screens/HomeScreen.jsx';
