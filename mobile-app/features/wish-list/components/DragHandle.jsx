import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { TOUCH_TARGET } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';

/** Hidden from screen readers, which use the row's move actions. */
export function DragHandle({ isHandleTouched }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const startListDrag = useReorderableDrag();

  function startDrag() {
    // JavaScript can see a quick tap after it has ended. A drag started then would never end.
    if (!isHandleTouched.get()) return;
    startListDrag();
    haptics.tap();
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      style={styles.handle}
    >
      <GripVertical size={18} color={colors.outline} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
