import { v5 as createNameBasedId } from 'uuid';
import { getItemKey } from './shopping.js';

/** Derived from `label`, so that saving "home" replaces "Home" on the phone and the server alike. */
export const getPlaceId = (ownerId, label) => createNameBasedId(getItemKey(label), ownerId);
