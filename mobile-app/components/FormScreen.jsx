import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { ConfirmSheet } from './ConfirmSheet.jsx';
import { IconButton } from './IconButton.jsx';
import { Screen } from './Screen.jsx';
import { Text } from './Text.jsx';
import { TopBar } from './TopBar.jsx';

/**
 * The frame of a `useForm` form: Back and Reset above the fields, the submit button below.
 * `errorSummary` replaces the generic error text above the button.
 */
export function FormScreen({ form, title, submitLabel, errorSummary, isBusy, ...screenProps }) {
  const { t } = useTranslation();
  const header = (
    <TopBar goesBack title={title}>
      {form.isChanged && <ResetButton onReset={form.discard} />}
    </TopBar>
  );
  const footer = (
    <>
      {Object.values(form.errors).some(Boolean) && (
        <Text variant="small" tone="danger" centred>
          {errorSummary || t('problems.seeAbove')}
        </Text>
      )}
      <Button title={submitLabel} busy={isBusy} onPress={form.submit} />
    </>
  );
  return <Screen header={header} footer={footer} {...screenProps} />;
}

function ResetButton({ onReset }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={RotateCcw}
        label={t('common.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('resetForm.title')}
          body={t('resetForm.body')}
          confirmLabel={t('resetForm.confirm')}
          keepLabel={t('common.keep')}
          onConfirm={onReset}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
