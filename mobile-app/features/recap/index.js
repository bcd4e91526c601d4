export { RecapScreen } from './screens/RecapScreen.jsx';
