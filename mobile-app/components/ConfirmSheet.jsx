import { Button } from './Button.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="soft">{body}</Text>
      {children}
      <Button variant="danger" title={confirmLabel} onPress={onConfirm} />
      <Button variant="neutral" title={keepLabel} onPress={onClose} />
    </Sheet>
  );
}
