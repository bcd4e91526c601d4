export { CoinGain } from './components/CoinGain.jsx';
export { RideRewards } from './components/RideRewards.jsx';
