import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';

/** Confirms a Complete that was tapped `remainingM` metres from the destination. */
export function CompleteSheet({ remainingM, onStep, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ConfirmSheet
      title={t('pickup.completeTitle')}
      body={t('pickup.completeBody', { distance: format.distance(remainingM) })}
      confirmLabel={t('pickup.completeConfirm')}
      keepLabel={t('pickup.keepDriving')}
      onConfirm={() => onStep({ action: 'complete' })}
      onClose={onClose}
    />
  );
}
