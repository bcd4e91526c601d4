import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, TOUCH_TARGET } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({ icon: Icon, label, busy, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={busy}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.soft} />
      ) : (
        <Icon size={20} strokeWidth={1.8} color={colors.text} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
