import { TEXT_RULES } from '@kissmile/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormSheet, Row, TextField } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { CategoryTiles } from '../../item-categories/index.js';
import { useQueueWishWrite } from '../hooks/useQueueWishWrite.js';
import { createWishDeleteWrite, createWishUpdateWrite } from '../services/index.js';
import { getStepMoveChanges } from '../services/wishRows.js';

export function WishItemSheet({ item, openItems, onMove, onClose }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const queueWrite = useQueueWishWrite();

  async function saveValues({ text, category }) {
    const changes = getChangedFields(item, { text: text.trim(), category });
    if (changes) await outbox.add(createWishUpdateWrite(item, changes));
  }

  const form = useForm({
    name: `wish/${item.id}`,
    initial: { text: item.text, category: item.category },
    errorsOf: ({ text }) => ({ text: textError(text, TEXT_RULES.title) }),
    save: saveValues,
    onDone: onClose,
  });
  const { values, errors, change, submit } = form;
  const deletion = {
    label: t('common.delete'),
    title: t('wishList.deleteTitle'),
    body: t('wishList.deleteBody', { text: item.text }),
    confirmLabel: t('wishList.deleteConfirm'),
    onConfirm: () => queueWrite(createWishDeleteWrite(item)),
  };

  const renderMoveButton = (icon, title, offset) => (
    <Button
      small
      variant="neutral"
      icon={icon}
      title={title}
      disabled={!getStepMoveChanges(openItems, item, offset)}
      onPress={() => onMove(item, offset)}
      style={styles.moveButton}
    />
  );

  return (
    <FormSheet
      form={form}
      title={t('wishList.editTitle')}
      submitLabel={t('common.saveShort')}
      deletion={deletion}
      onClose={onClose}
    >
      <TextField
        label={t('shoppingForm.item')}
        enterKeyHint="done"
        value={values.text}
        error={errors.text}
        onChangeText={(text) => change({ text })}
        onSubmitEditing={submit}
      />
      <CategoryTiles value={values.category} onChange={(category) => change({ category })} />
      {!item.done && (
        <Row wraps gap={spacing.sm}>
          {renderMoveButton(ArrowUp, t('wishList.moveUp'), -1)}
          {renderMoveButton(ArrowDown, t('wishList.moveDown'), 1)}
        </Row>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  moveButton: { flexGrow: 1 },
});
