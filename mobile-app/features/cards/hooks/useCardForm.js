import { TEXT_RULES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useAccount, useRefusedWrite } from '../../../context/AccountContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { useMe } from '../../profile/index.js';
import { createCardSendWrite } from '../services/index.js';

const EMPTY_CARD_VALUES = { kind: 'thanks', occasionId: null, body: '', sticker: null };

/**
 * A card about task `id` starts with `initialBody` and has a draft of its own. `preset` is as in
 * `useForm`. The result's `fields` are what a submit would send.
 */
export function useCardForm({ id, initialBody = '', preset, refusedId, openOccasions, onDone }) {
  const { t } = useTranslation();
  const me = useMe();
  const { outbox } = useAccount();
  const refused = useRefusedWrite(refusedId);

  function getCardFields({ kind, occasionId, body, sticker }) {
    return {
      kind,
      occasion: kind === 'holiday' ? occasionId : null,
      body: body.trim(),
      sticker: kind === 'bottle' ? null : sticker,
    };
  }

  function validateValues({ kind, occasionId, body }) {
    const isOccasionOpen = openOccasions.some((occasion) => occasion.id === occasionId);
    return {
      kind: kind === 'holiday' && !isOccasionOpen && t('cardForm.occasionClosed'),
      body: body.trim() === '' ? t('cardForm.bodyMissing') : textError(body, TEXT_RULES.cardBody),
    };
  }

  async function saveValues(values) {
    const fields = getCardFields(values);
    await outbox.add(createCardSendWrite(me, fields, { text: fields.body, form: 'card', values }));
    if (refused) await outbox.discard(refused.id);
  }

  const form = useForm({
    name: `card/${refusedId ?? id ?? 'new'}`,
    initial: refused?.typed.values ?? { ...EMPTY_CARD_VALUES, body: initialBody },
    preset,
    errorsOf: validateValues,
    save: saveValues,
    onDone,
  });
  return { ...form, fields: getCardFields(form.values) };
}
