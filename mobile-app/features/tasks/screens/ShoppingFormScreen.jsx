import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen, Text, TextField } from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { CategoryTiles } from '../../item-categories/index.js';
import { PhotoField, usePhotoPicker } from '../../photos/index.js';
import { useMe } from '../../profile/index.js';
import { QuantityField } from '../components/QuantityField.jsx';
import { RecentRequestChips } from '../components/RecentRequestChips.jsx';
import { TaskFormLoader } from '../components/TaskFormLoader.jsx';
import { useShoppingForm } from '../hooks/useShoppingForm.js';
import { getRepeatValues } from '../services/shoppingValues.js';

export function ShoppingFormScreen({ route }) {
  return <TaskFormLoader Form={ShoppingForm} params={route.params} />;
}

function ShoppingForm({ task, template, refused, onDone }) {
  const { t } = useTranslation();
  const { partnerName: name } = useMe();
  const form = useShoppingForm({ task, template, refused, onDone });
  const { values, errors, change } = form;
  const photoPicker = usePhotoPicker((photoId) => change({ photoId }));

  return (
    <FormScreen
      form={form}
      title={t(task ? 'tasks.edit' : 'shopping.title')}
      submitLabel={task ? t('common.save') : t('tasks.send', { name })}
      isBusy={photoPicker.isBusy}
    >
      {!task && (
        <RecentRequestChips
          kind="shopping"
          onSelect={(recent) => change(getRepeatValues(recent))}
        />
      )}
      <CategoryTiles value={form.category} onChange={(category) => change({ category })} />
      <TextField
        label={t('shoppingForm.item')}
        placeholder={t('shoppingForm.itemPlaceholder')}
        value={values.item}
        error={errors.item}
        onChangeText={(item) => change({ item })}
      />
      <QuantityField value={values.qty} error={errors.qty} onChange={(qty) => change({ qty })} />
      <TextField
        icon={Wallet}
        inputMode="decimal"
        label={t('shoppingForm.budget')}
        placeholder={t('shoppingForm.budgetPlaceholder')}
        value={values.budget}
        error={errors.budget}
        onChangeText={(budget) => change({ budget })}
      >
        <Text variant="label" tone="soft" style={styles.currency}>
          {values.currency}
        </Text>
      </TextField>
      <PhotoField
        photoId={values.photoId}
        picker={photoPicker}
        onRemove={() => change({ photoId: null })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  currency: { paddingRight: GUTTER },
});
