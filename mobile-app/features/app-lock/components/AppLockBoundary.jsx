import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../../context/AccountContext.jsx';
import { AppLockContext } from '../../../context/AppLockContext.jsx';
import { useDevice, usePreference } from '../../../context/KissmileContext.jsx';
import { LockScreen } from '../screens/LockScreen.jsx';

/** Hides `children` while the app is locked. They stay mounted, so that nothing typed is lost. */
export function AppLockBoundary({ children }) {
  const { screenLock } = useDevice();
  const isEnabled = usePreference('isAppLockEnabled');
  const { isLocked } = useStore(useAccount().appLock.store);

  useEffect(() => {
    if (!isEnabled) return;
    screenLock.hideAppPreview();
    return () => {
      // Rejects if Android has already destroyed the activity, and the flag with it.
      screenLock.showAppPreview().catch(() => {});
    };
  }, [isEnabled, screenLock]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <AppLockContext value={isLocked}>{children}</AppLockContext>
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
