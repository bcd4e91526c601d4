import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, QueryStatus, Screen, Text, TextField, TopBar } from '../../../components/index.js';
import { useOutbox } from '../../../context/AccountContext.jsx';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { useMe } from '../../profile/index.js';
import { PlacesPicker } from '../components/PlacesPicker.jsx';
import { WantedTime } from '../components/WantedTime.jsx';
import { usePickupForm } from '../hooks/usePickupForm.js';
import { useTask } from '../hooks/useTasks.js';

export function PickupFormScreen({ route: { params } }) {
  const refused = useOutbox((state) => state.refused.find(({ id }) => id === params?.refusedId));
  return params?.id ? <EditForm id={params.id} /> : <PickupForm refused={refused} />;
}

function EditForm({ id }) {
  const { t } = useTranslation();
  const { task, query } = useTask(id);
  if (task) return <PickupForm task={task} />;
  return (
    <Screen header={<TopBar goesBack title={t('pickupForm.editTitle')} />}>
      <QueryStatus query={query} />
    </Screen>
  );
}

function PickupForm({ task, refused }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const navigation = useNavigation();
  const goBack = useGoBack();

  function leave() {
    // Going back first takes the form out of the history.
    goBack();
    if (!task) navigation.navigate('Home');
  }
  const form = usePickupForm({ task, refused, onDone: leave });

  const header = (
    <TopBar goesBack title={t(task ? 'pickupForm.editTitle' : 'pickupForm.newTitle')}>
      {form.isChanged && (
        <Button small variant="plain" title={t('pickupForm.clear')} onPress={form.discard} />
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
      <Button
        title={task ? t('pickupForm.save') : t('pickupForm.send', { name })}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlacesPicker key={form.resets} form={form} />
      <WantedTime form={form} />
      <TextField
        multiline
        label={t('pickupForm.note')}
        placeholder={t('pickupForm.notePlaceholder')}
        value={form.values.note}
        error={form.errors.note}
        onChangeText={(note) => form.change({ note })}
      />
    </Screen>
  );
}
