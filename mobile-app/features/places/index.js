export { PlaceChips } from './components/PlaceChips.jsx';
export { SavedPlacesScreen } from './screens/SavedPlacesScreen.jsx';
