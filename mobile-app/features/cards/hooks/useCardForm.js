import { TEXT_RULES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useAccount, useRefusedWrite } from '../../../context/AccountContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { useMe } from '../../profile/index.js';
import { createCardSendWrite } from '../services/index.js';

const EMPTY_CARD_VALUES = { kind: 'thanks', occasionId: null, body: '', sticker: null };

/**
 * `id` names the draft, so that a card begun from a favour or an occasion with `presetValues` does
 * not overwrite another. The result's `fields` are what a submit would send.
 */
export function useCardForm({ id, presetValues, refusedId, openOccasions, onDone }) {
  const { t } = useTranslation();
  const me = useMe();
  const { outbox } = useAccount();
  const refused = useRefusedWrite(refusedId);

  function getCardFields({ kind, occasionId, body, sticker }) {
    const occasion = openOccasions.find((open) => open.id === occasionId) ?? openOccasions[0];
    return {
      kind,
      occasion: kind === 'holiday' && occasion ? occasion.id : null,
      body: body.trim(),
      sticker: kind === 'bottle' ? null : sticker,
    };
  }

  function validateValues({ kind, body }) {
    return {
      kind: kind === 'holiday' && openOccasions.length === 0 && t('cardForm.occasionClosed'),
      body: textError(body, TEXT_RULES.cardBody),
    };
  }

  async function saveValues(values) {
    const fields = getCardFields(values);
    await outbox.add(createCardSendWrite(me, fields, { text: fields.body, form: 'card', values }));
    if (refused) await outbox.discard(refused.id);
  }

  const form = useForm({
    name: `card/${refusedId ?? id ?? 'new'}`,
    initial: refused?.typed.values ?? { ...EMPTY_CARD_VALUES, ...presetValues },
    errorsOf: validateValues,
    save: saveValues,
    onDone,
  });
  return { ...form, fields: getCardFields(form.values) };
}
