import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { isPinned } from '../services/pickupValues.js';
import { PLACE_LOOKS } from './taskLooks.js';

const NO_ROUTE = [];

/** The map in its rounded frame, with a pin for each of `places` that has one. */
export function RideMap({ places, route = NO_ROUTE, car, isCompact, children, ...map }) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { colors, tones, isDark } = useTheme();
  const pins = Object.entries(PLACE_LOOKS)
    .filter(([id]) => isPinned(places[id]))
    .map(([id, { tone }]) => ({
      ...places[id],
      id,
      title: t(`pickupForm.${id}.label`),
      color: tones[tone].ink,
    }));

  return (
    <View
      style={[
        styles.frame,
        isCompact && styles.compactFrame,
        { backgroundColor: colors.field, borderColor: colors.border },
      ]}
    >
      <MapView
        pins={car ? [...pins, car] : pins}
        route={route}
        routeColor={tones.info.ink}
        isDark={isDark}
        {...map}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  compactFrame: { height: 140 },
});
