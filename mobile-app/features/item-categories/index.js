export { CategoryChips, CategoryTiles } from './components/CategoryPickers.jsx';
export { CATEGORY_STYLES } from './components/categoryStyles.js';
export { useCategoryLookup } from './hooks/useCategoryLookup.js';
