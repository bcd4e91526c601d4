import { DEFAULT_CATEGORY } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { useCategoryLookup } from '../../item-categories/index.js';
import {
  EMPTY_SHOPPING_VALUES,
  getRepeatValues,
  getShoppingFields,
  validateShoppingValues,
} from '../services/shoppingValues.js';
import { useSaveTask } from './useSaveTask.js';

/** Like `usePickupForm`. The result's `category` is the one that a submit would send. */
export function useShoppingForm({ task, template, refused, onDone }) {
  const { t } = useTranslation();
  const { currency, format } = useLocale();
  const findCategory = useCategoryLookup();
  const saveTask = useSaveTask({ kind: 'shopping', task, refused });

  const resolveCategory = ({ category, item }) =>
    category ?? findCategory(item) ?? DEFAULT_CATEGORY;

  function saveValues(values) {
    const fields = getShoppingFields({ ...values, category: resolveCategory(values) });
    const lines = [t('shopping.itemWithQuantity', { item: fields.item, count: fields.qty })];
    if (fields.budget)
      lines.push(t('shopping.budget', { amount: format.money(fields.budget, fields.currency) }));
    return saveTask(fields, { text: lines.join('\n'), values });
  }

  function getExistingValues() {
    if (task) return { ...getRepeatValues(task), photoId: task.photoId };
    return template ? getRepeatValues(template) : refused?.typed.values;
  }

  const form = useForm({
    name: `shopping/${(task ?? template ?? refused)?.id ?? 'new'}`,
    initial: { ...EMPTY_SHOPPING_VALUES, currency, ...getExistingValues() },
    errorsOf: validateShoppingValues,
    save: saveValues,
    onDone,
  });
  return { ...form, category: resolveCategory(form.values) };
}
