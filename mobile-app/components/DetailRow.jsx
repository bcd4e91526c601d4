import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** One value after its icon. `label` is for screen readers, which cannot see the icon. */
export function DetailRow({ icon: Icon, tone = 'neutral', label, ...text }) {
  const { tones } = useTheme();
  return (
    <Row style={styles.line}>
      <View accessible role="img" aria-label={label} style={styles.icon}>
        <Icon size={18} strokeWidth={1.8} color={tones[tone].ink} />
      </View>
      <Text fills {...text} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  icon: { paddingTop: 2 },
});
