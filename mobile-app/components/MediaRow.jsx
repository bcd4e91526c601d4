import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { Row } from './Row.jsx';

/** Text between a `leading` picture and a `trailing` accessory. Large text stacks the three. */
export function MediaRow({ leading, trailing, textGap, style, children, ...props }) {
  const { isNarrow } = useFontScale();
  return (
    <Row style={[style, isNarrow && styles.stack]} {...props}>
      {leading}
      <View style={[isNarrow ? styles.stackedText : styles.text, { gap: textGap }]}>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
