import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { ListRow } from './ListRow.jsx';

export function CheckRow({ checked, onChange, ...row }) {
  const { colors } = useTheme();
  const box = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <ListRow role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} {...row}>
      <View style={[styles.box, box]}>
        {checked && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
  },
});
