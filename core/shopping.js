import { plainForm } from './text.js';

export const CATEGORIES = [
  'drinks',
  'snacks',
  'meals',
  'groceries',
  'toiletries',
  'medicine',
  'household',
  'other',
];
export const DEFAULT_CATEGORY = 'other';

/** Returns the lookup key of an item's text. It ignores case, character width and extra spaces. */
export const getItemKey = (text) => plainForm(text).toLowerCase().replace(/\s+/g, ' ');
