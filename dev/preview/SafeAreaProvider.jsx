import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

// The status bar and home indicator that the page draws over this frame.
const INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

export function SafeAreaProvider({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
