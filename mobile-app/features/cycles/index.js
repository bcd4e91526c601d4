export { PartnerViewingSwitch, ProxyModeSwitch } from './components/AccessSwitches.jsx';
export { useCycleLogQueries } from './hooks/useCycleLogs.js';
export { PeriodScreen } from './screens/PeriodScreen.jsx';
