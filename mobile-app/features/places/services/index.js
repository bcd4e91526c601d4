import { getPlaceId } from '@kissmile/core';
import { cacheSavedRow, removeCachedRow } from '../../../services/cachedRows.js';

export const PLACES_KEY = ['places'];

export const createPlacesQuery = (api) => ({
  queryKey: PLACES_KEY,
  queryFn: async () => (await api.get('/places')).items,
});

export const createPlaceSaveWrite = (userId, place) => ({
  kind: 'place.save',
  rowId: getPlaceId(userId, place.label),
  lanes: ['places'],
  request: { method: 'POST', url: '/places', data: place },
  typed: { text: place.label },
});

export const createPlaceDeleteWrite = (placeId) => ({
  kind: 'place.delete',
  rowId: placeId,
  lanes: ['places'],
  request: { method: 'DELETE', url: `/places/${placeId}` },
});

export function applyUnsentPlaceWrites(places, waitingWrites) {
  const placesById = new Map(places.map((place) => [place.id, place]));
  for (const { kind, rowId, request } of waitingWrites) {
    if (kind === 'place.save') placesById.set(rowId, { ...request.data, id: rowId });
    if (kind === 'place.delete') placesById.delete(rowId);
  }
  return [...placesById.values()];
}

export const placeOutcomes = {
  'place.save': (cache, saved) => cacheSavedRow(cache, PLACES_KEY, saved),
  'place.delete': (cache, response, { rowId }) => removeCachedRow(cache, PLACES_KEY, rowId),
};
