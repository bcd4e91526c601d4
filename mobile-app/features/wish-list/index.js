export { useOpenWishCount } from './hooks/useWishItems.js';
export { WishListScreen } from './screens/WishListScreen.jsx';
