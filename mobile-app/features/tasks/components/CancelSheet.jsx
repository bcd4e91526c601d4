import { TEXT_RULES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField } from '../../../components/index.js';
import { textError } from '../../../i18n/textError.js';
import { useMe } from '../../profile/index.js';

/** Confirms an `action` of 'decline' or 'cancel', with an optional reason. */
export function CancelSheet({ taskKind, action, reason, onChangeReason, onStep, onClose }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const error = textError(reason, TEXT_RULES.note);
  return (
    <ConfirmSheet
      title={t(`${taskKind}.${action}.title`)}
      body={t('tasks.cancelBody', { name })}
      confirmLabel={t(`${taskKind}.${action}.confirm`)}
      keepLabel={t(`${taskKind}.keep`)}
      onConfirm={() => !error && onStep({ action, reason: reason.trim() })}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('tasks.reason')}
        value={reason}
        error={error}
        onChangeText={onChangeReason}
      />
    </ConfirmSheet>
  );
}
