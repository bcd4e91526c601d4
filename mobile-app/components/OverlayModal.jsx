import { Modal } from 'react-native';
import { useIsLocked } from '../context/AppLockContext.jsx';

/** A transparent modal that fades in over the whole screen, system bars included. */
export function OverlayModal({ label, onClose, children }) {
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
    </Modal>
  );
}
