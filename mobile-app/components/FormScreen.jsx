import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { Screen } from './Screen.jsx';
import { Text } from './Text.jsx';
import { TopBar } from './TopBar.jsx';

/** The frame of a `useForm` form: Back and Reset above the fields, the submit button below. */
export function FormScreen({ form, title, submitLabel, isBusy, ...screenProps }) {
  const { t } = useTranslation();
  const header = (
    <TopBar goesBack title={title}>
      {form.isChanged && (
        <Button small variant="plain" title={t('common.reset')} onPress={form.discard} />
      )}
    </TopBar>
  );
  const footer = (
    <>
      {Object.values(form.errors).some(Boolean) && (
        <Text variant="small" tone="danger" centred>
          {t('problems.seeAbove')}
        </Text>
      )}
      <Button title={submitLabel} busy={isBusy} onPress={form.submit} />
    </>
  );
  return <Screen header={header} footer={footer} {...screenProps} />;
}
