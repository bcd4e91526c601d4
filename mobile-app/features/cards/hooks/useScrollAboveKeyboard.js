import { useRef } from 'react';

const MIN_KEYBOARD_HEIGHT = 120;

/**
 * Scrolls a direct child of a `ScrollView` to just above the keyboard when that opens. Spread
 * `scrollViewProps` on the `ScrollView`, and pass `onTargetLayout` as the child's `onLayout`.
 */
export function useScrollAboveKeyboard() {
  const scrollViewRef = useRef(null);
  const targetBottomRef = useRef(0);
  const viewportHeightRef = useRef(0);

  function onTargetLayout({ nativeEvent: { layout } }) {
    targetBottomRef.current = layout.y + layout.height;
  }

  function onViewportLayout({ nativeEvent: { layout } }) {
    const hasKeyboardOpened = viewportHeightRef.current - layout.height > MIN_KEYBOARD_HEIGHT;
    viewportHeightRef.current = layout.height;
    if (hasKeyboardOpened)
      scrollViewRef.current.scrollTo({ y: Math.max(0, targetBottomRef.current - layout.height) });
  }

  return { scrollViewProps: { ref: scrollViewRef, onLayout: onViewportLayout }, onTargetLayout };
}
