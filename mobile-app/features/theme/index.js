export { ThemeScreen } from './screens/ThemeScreen.jsx';
