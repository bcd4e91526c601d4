import { useQuery } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { isTranslationOf } from '../../../i18n/index.js';
import { applyUnsentPlaceWrites, createPlacesQuery } from '../services/index.js';

const USUAL_PLACES = [
  { labelKey: 'places.home', icon: House },
  { labelKey: 'places.work', icon: Briefcase },
];

const findIcon = ({ label }) =>
  USUAL_PLACES.find(({ labelKey }) => isTranslationOf(label, labelKey))?.icon ?? Star;

/** Returns the saved `places` and the `usualPlaces` to suggest, each with a `label` and an `icon`. */
export function usePlaces() {
  const { t } = useTranslation();
  const query = useQuery(createPlacesQuery(useAccount().api));
  const usualPlaces = USUAL_PLACES.map(({ labelKey, icon }) => ({ label: t(labelKey), icon }));
  const places = applyUnsentPlaceWrites(query.data ?? [], useWaitingWritesOfKind('place.'));
  return {
    query,
    usualPlaces,
    places: places.map((place) => ({ ...place, icon: findIcon(place) })),
  };
}
