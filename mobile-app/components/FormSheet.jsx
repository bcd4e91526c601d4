import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme.js';
import { Button } from './Button.jsx';
import { Confirmation } from './ConfirmSheet.jsx';
import { IconButton } from './IconButton.jsx';
import { Notice } from './Notice.jsx';
import { Row } from './Row.jsx';
import { Sheet } from './Sheet.jsx';

/**
 * A `useForm` form in a sheet, with Reset and submit in its footer. `deletion`, if given, is
 * `{ label, title, body, confirmLabel, onConfirm }` and adds a delete button that asks first.
 */
export function FormSheet({ form, title, submitLabel, deletion, onClose, children }) {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion() {
    onClose();
    form.discard();
    deletion.onConfirm();
  }

  if (deletion && isConfirmingDeletion) {
    return (
      <Sheet title={deletion.title} onClose={onClose}>
        <Confirmation
          body={deletion.body}
          confirmLabel={deletion.confirmLabel}
          keepLabel={t('common.keep')}
          onConfirm={confirmDeletion}
          onKeep={() => setIsConfirmingDeletion(false)}
        />
      </Sheet>
    );
  }

  const footer = (
    <Row wraps gap={spacing.sm}>
      {deletion && (
        <IconButton
          icon={Trash2}
          label={deletion.label}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {form.isChanged && (
        <Button variant="neutral" title={t('common.reset')} onPress={form.discard} />
      )}
      <Button title={submitLabel} onPress={form.submit} style={styles.submitButton} />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {form.isDraftRestored && (
        <Notice icon={Pencil} tone="info" text={t('resetForm.draftRestored')} />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  submitButton: { flexGrow: 1 },
});
