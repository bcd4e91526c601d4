import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';

export function Row({ gap = GUTTER, wraps, style, ...props }) {
  return <View style={[styles.row, { gap }, wraps && styles.wraps, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
