import { metresBetween } from '@kissmile/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, TextField } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { PlaceChips } from '../../places/index.js';
import { useLocate } from '../hooks/useLocate.js';
import { useStartingView } from '../hooks/useStartingView.js';
import { viewAround } from '../services/mapView.js';
import { isPinned } from '../services/pickupValues.js';
import { RecentRequestChips } from './RecentRequestChips.jsx';
import { RideMap } from './RideMap.jsx';
import { PLACE_LOOKS } from './taskLooks.js';

const OTHER_END = { pickup: 'destination', destination: 'pickup' };
// A pin that moves less than this, such as to another entrance, is still the same place.
const SAME_PLACE_RADIUS_M = 200;

/**
 * A map and a field for each end of the ride, below `children`. A tap on the map pins the marked
 * field's place.
 */
export function PlacesPicker({ form: { values, errors, change }, offersRecentTrips, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [view, setView] = useStartingView([values.pickup, values.destination].filter(isPinned));
  const [marked, setMarked] = useState(
    isPinned(values.pickup) && !isPinned(values.destination) ? 'destination' : 'pickup',
  );

  // For each end, the saved place or earlier trip's place that its label was copied from.
  const [sourcePlaces, setSourcePlaces] = useState({});

  const changePlace = (end, changes) =>
    change((latest) => ({ [end]: { ...latest[end], ...changes } }));

  function pin(end, position) {
    const source = sourcePlaces[end];
    const isLabelStale =
      source?.label === values[end].label && metresBetween(source, position) > SAME_PLACE_RADIUS_M;
    changePlace(end, isLabelStale ? { label: '', ...position } : position);
    setMarked(isPinned(values[OTHER_END[end]]) ? end : OTHER_END[end]);
  }

  const pinAndShow = (end) => (position) => {
    pin(end, position);
    setView(viewAround([position, values[OTHER_END[end]]].filter(isPinned)));
  };
  const locators = {
    pickup: useLocate(pinAndShow('pickup')),
    destination: useLocate(pinAndShow('destination')),
  };

  function pickOnMap(position) {
    // A position that is still being looked for must not move this pin later.
    locators[marked].reset();
    pin(marked, position);
  }

  function selectSavedPlace(end, place) {
    locators[end].reset();
    pinAndShow(end)(place);
    setSourcePlaces({ ...sourcePlaces, [end]: place });
  }

  function repeatTrip({ pickup, destination }) {
    Object.values(locators).forEach((locator) => locator.reset());
    change({ pickup, destination });
    setSourcePlaces({ pickup, destination });
    setView(viewAround([pickup, destination]));
  }

  return (
    <>
      {offersRecentTrips && <RecentRequestChips kind="pickup" onSelect={repeatTrip} />}
      {children}
      <RideMap label={t('pickupForm.map')} places={values} view={view} onPick={pickOnMap}>
        {!isPinned(values[marked]) && (
          <View style={styles.hint}>
            <Badge {...PLACE_LOOKS[marked]} label={t(`pickupForm.${marked}.hint`)} />
          </View>
        )}
      </RideMap>
      {Object.entries(locators).map(([end, locator]) => (
        <View key={end} style={styles.end}>
          <TextField
            icon={PLACE_LOOKS[end].icon}
            iconTone={PLACE_LOOKS[end].tone}
            label={t(`pickupForm.${end}.label`)}
            placeholder={t(`pickupForm.${end}.placeholder`)}
            hint={
              isPinned(values[end]) &&
              t('pickupForm.pinnedAt', { coordinates: format.coordinates(values[end]) })
            }
            error={locator.problem || errors[end]}
            isMarked={end === marked}
            value={values[end].label}
            onFocus={() => setMarked(end)}
            onChangeText={(label) => changePlace(end, { label })}
          >
            <IconButton
              icon={LocateFixed}
              label={t(`pickupForm.${end}.locate`)}
              busy={locator.isPending}
              onPress={locator.locate}
            />
          </TextField>
          <PlaceChips
            label={t(`pickupForm.${end}.label`)}
            pinnedPlace={isPinned(values[end]) ? values[end] : null}
            onSelect={(place) => selectSavedPlace(end, place)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  end: { gap: spacing.sm },
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
