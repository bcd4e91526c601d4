import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { ConfirmSheet } from './ConfirmSheet.jsx';
import { IconButton } from './IconButton.jsx';
import { Notice } from './Notice.jsx';
import { Screen } from './Screen.jsx';
import { Text } from './Text.jsx';
import { TopBar } from './TopBar.jsx';

/**
 * The frame of a `useForm` form: Back and Reset above the fields, the submit button below.
 * `errorSummary` replaces the generic error text above the button.
 */
export function FormScreen({
  form,
  title,
  submitLabel,
  errorSummary,
  isBusy,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const requestReset = () => setIsConfirmingReset(true);
  const header = (
    <TopBar goesBack title={title}>
      {form.isChanged && (
        <IconButton icon={RotateCcw} label={t('common.reset')} onPress={requestReset} />
      )}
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

  function resetForm() {
    setIsConfirmingReset(false);
    form.discard();
  }

  return (
    <>
      <Screen header={header} footer={footer} {...screenProps}>
        {form.isDraftRestored && (
          <Notice icon={Pencil} tone="info" text={t('resetForm.draftRestored')}>
            <Button
              small
              variant="raised"
              icon={RotateCcw}
              title={t('resetForm.action')}
              onPress={requestReset}
            />
          </Notice>
        )}
        {children}
      </Screen>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('resetForm.title')}
          body={t('resetForm.body')}
          confirmLabel={t('resetForm.confirm')}
          keepLabel={t('common.keep')}
          onConfirm={resetForm}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
