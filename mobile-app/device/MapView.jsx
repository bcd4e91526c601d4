import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import NativeMap, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toRegion = (view) => ({
  ...toCoordinate(view),
  latitudeDelta: view.latSpan,
  longitudeDelta: view.lngSpan,
});

/**
 * Moves to `view` whenever that changes. A pin has `id`, `lat`, `lng`, `title`, and a `color` or
 * an `emoji`. `onPick` gets a tapped position, and `onPan` fires when the person drags the map.
 */
export function MapView({ view, pins, route, routeColor, isDark, label, onPick, onPan }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const line = useMemo(() => route.map(toCoordinate), [route]);
  // Google's map is linked into the iOS app only when the build has a key for it.
  const hasGoogle = Platform.OS === 'android' || Constants.expoConfig.extra.hasIosGoogleMaps;
  const pick = ({ nativeEvent: { coordinate } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  useEffect(() => {
    if (isReady && view) map.current.animateToRegion(toRegion(view));
  }, [isReady, view]);

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      provider={hasGoogle ? PROVIDER_GOOGLE : undefined}
      initialRegion={view ? toRegion(view) : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onPan}
      onPress={pick}
      // A tap on a station or a shop is reported here instead of to onPress.
      onPoiClick={pick}
    >
      {pins.map(({ id, title, color, emoji, ...position }) => (
        <Marker key={id} coordinate={toCoordinate(position)} title={title} pinColor={color}>
          {emoji && (
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          )}
        </Marker>
      ))}
      {/* Last, because Android's map loses track of markers when a child is put before them. */}
      {line.length > 1 && <Polyline coordinates={line} strokeColor={routeColor} strokeWidth={5} />}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 28 },
});
