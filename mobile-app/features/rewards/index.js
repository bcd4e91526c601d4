export { CoinGain } from './components/CoinGain.jsx';
export { EarnedCoinsCard } from './components/EarnedCoinsCard.jsx';
export { MedalCelebration } from './components/MedalCelebration.jsx';
export { RideRewards } from './components/RideRewards.jsx';
export { AchievementsScreen } from './screens/AchievementsScreen.jsx';
