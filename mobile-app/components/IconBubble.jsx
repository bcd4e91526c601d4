import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';

export function IconBubble({ icon: Icon, tone = 'accent', size = 44 }) {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <View style={[styles.bubble, { width: size, height: size, backgroundColor: tint }]}>
      <Icon size={Math.round(size * 0.47)} strokeWidth={1.7} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
