export { OpenTasks } from './components/OpenTasks.jsx';
export { QuickRequestChip } from './components/QuickRequestChip.jsx';
export { HistoryScreen } from './screens/HistoryScreen.jsx';
export { PickupFormScreen } from './screens/PickupFormScreen.jsx';
export { ShoppingFormScreen } from './screens/ShoppingFormScreen.jsx';
export { TaskScreen } from './screens/TaskScreen.jsx';
