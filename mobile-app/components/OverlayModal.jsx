import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useIsLocked } from '../context/AppLockContext.jsx';
import { useDevice, usePreference } from '../context/KissmileContext.jsx';
import { useTheme } from '../context/ThemeContext.jsx';

/** A transparent modal that fades in over the whole screen, system bars included. */
export function OverlayModal({ label, onClose, children }) {
  const isAppLockEnabled = usePreference('isAppLockEnabled');
  // A native modal would cover the lock screen.
  if (useIsLocked()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      {isAppLockEnabled && <AppSwitcherCover />}
    </Modal>
  );
}

/** On iOS, the blur of `screenLock.hideAppPreview` lies below a modal. */
function AppSwitcherCover() {
  const { appState } = useDevice();
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(true);
  useEffect(() => appState.onFocusChange(setHasFocus), [appState]);
  if (hasFocus) return null;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />;
}
