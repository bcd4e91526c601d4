export { MeProvider, useMe } from './components/MeProvider.jsx';
export { useCoinBalances } from './hooks/useCoinBalances.js';
export { useLoadMe } from './hooks/useLoadMe.js';
export { usePartnerClock } from './hooks/usePartnerClock.js';
export { ProfileScreen } from './screens/ProfileScreen.jsx';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen.jsx';
