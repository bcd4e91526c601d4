import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipScroller } from '../../../components/index.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { SavePlaceSheet } from './SavePlaceSheet.jsx';

/** Offers the saved places for one end of a ride, and to save `pinnedPlace` if it is not one. */
export function PlaceChips({ label, pinnedPlace, onSelect }) {
  const { t } = useTranslation();
  const { places } = usePlaces();
  const [isSaving, setIsSaving] = useState(false);
  const isPinnedPlace = ({ lat, lng }) => lat === pinnedPlace?.lat && lng === pinnedPlace.lng;
  if (places.length === 0 && !pinnedPlace) return null;

  return (
    <>
      <ChipScroller role="group" aria-label={label}>
        {pinnedPlace && !places.some(isPinnedPlace) && (
          <Chip icon={Plus} label={t('places.save')} onPress={() => setIsSaving(true)} />
        )}
        {places.map(({ id, icon, ...place }) => (
          <Chip
            key={id}
            role="radio"
            icon={icon}
            label={place.label}
            isChecked={isPinnedPlace(place)}
            onPress={() => onSelect(place)}
            style={styles.chip}
          />
        ))}
      </ChipScroller>
      {isSaving && (
        <SavePlaceSheet place={pinnedPlace} onSaved={onSelect} onClose={() => setIsSaving(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
