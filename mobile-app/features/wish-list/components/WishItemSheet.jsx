import { TEXT_RULES } from '@kissmile/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Confirmation,
  IconButton,
  Row,
  Sheet,
  TextField,
} from '../../../components/index.js';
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
  const queueWrite = useQueueWishWrite();
  // The confirmation replaces the content, because iOS cannot swap one modal for another at once.
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteItem() {
    onClose();
    queueWrite(createWishDeleteWrite(item));
  }

  if (isConfirmingDelete) {
    return (
      <Sheet title={t('wishList.deleteTitle')} onClose={onClose}>
        <Confirmation
          body={t('wishList.deleteBody', { text: item.text })}
          confirmLabel={t('wishList.deleteConfirm')}
          keepLabel={t('common.keep')}
          onConfirm={deleteItem}
          onKeep={() => setIsConfirmingDelete(false)}
        />
      </Sheet>
    );
  }

  const renderMoveButton = (icon, label, offset) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!getStepMoveChanges(openItems, item, offset)}
      onPress={() => onMove(item, offset)}
    />
  );

  return (
    <Sheet title={t('wishList.editTitle')} onClose={onClose}>
      <WishItemForm item={item} onDone={onClose} />
      <Row wraps gap={spacing.sm}>
        {!item.done && renderMoveButton(ArrowUp, t('wishList.moveUp'), -1)}
        {!item.done && renderMoveButton(ArrowDown, t('wishList.moveDown'), 1)}
        <Button
          small
          variant="danger"
          icon={Trash2}
          title={t('common.delete')}
          onPress={() => setIsConfirmingDelete(true)}
          style={styles.deleteButton}
        />
      </Row>
    </Sheet>
  );
}

function WishItemForm({ item, onDone }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();

  async function saveValues({ text, category }) {
    const changes = getChangedFields(item, { text: text.trim(), category });
    if (changes) await outbox.add(createWishUpdateWrite(item, changes));
  }

  const { values, errors, isChanged, change, discard, submit } = useForm({
    name: `wish/${item.id}`,
    initial: { text: item.text, category: item.category },
    errorsOf: ({ text }) => ({ text: textError(text, TEXT_RULES.title) }),
    save: saveValues,
    onDone,
  });

  return (
    <>
      <TextField
        label={t('shoppingForm.item')}
        enterKeyHint="done"
        value={values.text}
        error={errors.text}
        onChangeText={(text) => change({ text })}
        onSubmitEditing={submit}
      >
        {isChanged && <Button small variant="plain" title={t('common.reset')} onPress={discard} />}
      </TextField>
      <CategoryTiles value={values.category} onChange={(category) => change({ category })} />
      <Button title={t('common.save')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
});
