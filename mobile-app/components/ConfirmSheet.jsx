import { StyleSheet } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import { Button } from './Button.jsx';
import { DoubleTapGuard } from './DoubleTapGuard.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, onClose, ...confirmation }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Confirmation onKeep={onClose} {...confirmation} />
    </Sheet>
  );
}

/** Replaces an open sheet's content, because iOS cannot swap one modal for another at once. */
export function Confirmation({
  body,
  confirmLabel,
  keepLabel,
  isBusy,
  onConfirm,
  onKeep,
  children,
}) {
  return (
    <>
      <Text tone="soft">{body}</Text>
      {children}
      <DoubleTapGuard stage="confirm" style={styles.actions}>
        <Button variant="danger" title={confirmLabel} busy={isBusy} onPress={onConfirm} />
        <Button variant="neutral" title={keepLabel} onPress={onKeep} />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: GUTTER },
});
