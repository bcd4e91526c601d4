import { Modal } from 'react-native';

/** A transparent modal that fades in over the whole screen, system bars included. */
export function OverlayModal({ label, onClose, children }) {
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
