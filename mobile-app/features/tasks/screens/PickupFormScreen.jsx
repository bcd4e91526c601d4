import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../../components/index.js';
import { useMe } from '../../profile/index.js';
import { PlacesPicker } from '../components/PlacesPicker.jsx';
import { TaskFormLoader } from '../components/TaskFormLoader.jsx';
import { WantedTime } from '../components/WantedTime.jsx';
import { usePickupForm } from '../hooks/usePickupForm.js';

export function PickupFormScreen({ route }) {
  return <TaskFormLoader Form={PickupForm} params={route.params} />;
}

function PickupForm({ task, template, refused, onDone }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const form = usePickupForm({ task, template, refused, onDone });

  return (
    <FormScreen
      form={form}
      title={t(task ? 'pickupForm.editTitle' : 'pickupForm.newTitle')}
      submitLabel={task ? t('common.save') : t('tasks.send', { name })}
    >
      <PlacesPicker key={form.resets} form={form} offersRecentTrips={!task}>
        <WantedTime form={form} />
      </PlacesPicker>
      <TextField
        multiline
        label={t('pickupForm.note')}
        placeholder={t('pickupForm.notePlaceholder')}
        value={form.values.note}
        error={form.errors.note}
        onChangeText={(note) => form.change({ note })}
      />
    </FormScreen>
  );
}
