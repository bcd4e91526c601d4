import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { radii } from '../../../constants/theme.js';
import { CARD_DESIGNS, getDesignName } from '../art/cardDesigns.js';
import { CARD_WRAPPERS } from '../art/wrappers.jsx';

export function SceneThumbnail({ card, size }) {
  const { Scene } = CARD_DESIGNS[getDesignName(card)];
  return (
    <View aria-hidden style={styles.clip}>
      <Svg width={size} height={size} viewBox="75 0 170 170">
        <Scene />
      </Svg>
    </View>
  );
}

export const WrapperThumbnail = memo(function WrapperThumbnail({ kind, size }) {
  const { Base, Lid } = CARD_WRAPPERS[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="10 10 180 180">
      <Base />
      <Lid />
    </Svg>
  );
});

const styles = StyleSheet.create({
  clip: { borderRadius: radii.md, overflow: 'hidden' },
});
