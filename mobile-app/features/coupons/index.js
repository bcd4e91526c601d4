export { useRedemptions } from './hooks/useCoupons.js';
export { CouponsScreen } from './screens/CouponsScreen.jsx';
