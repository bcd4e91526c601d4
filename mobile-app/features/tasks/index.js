export { OpenTasks } from './components/OpenTasks.jsx';
export { HistoryScreen } from './screens/HistoryScreen.jsx';
export { PickupFormScreen } from './screens/PickupFormScreen.jsx';
export { PickupScreen } from './screens/PickupScreen.jsx';
