import { getItemKey } from '@kissmile/core';
import { useQuery } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { applyUnsentPlaceWrites, createPlacesQuery } from '../services/index.js';

/** Returns the saved `places` and the `usualPlaces` to suggest, each with a `label` and an `icon`. */
export function usePlaces() {
  const { t } = useTranslation();
  const query = useQuery(createPlacesQuery(useAccount().api));
  const usualPlaces = [
    { label: t('places.home'), icon: House },
    { label: t('places.work'), icon: Briefcase },
  ];
  const findIcon = (place) =>
    usualPlaces.find(({ label }) => getItemKey(label) === getItemKey(place.label))?.icon ?? Star;
  const places = applyUnsentPlaceWrites(query.data ?? [], useWaitingWritesOfKind('place.'));
  return {
    query,
    usualPlaces,
    places: places.map((place) => ({ ...place, icon: findIcon(place) })),
  };
}
