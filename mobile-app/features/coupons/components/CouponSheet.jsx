import { DEFAULT_COUPON_EMOJI, LIMITS, parseCouponPrice, TEXT_RULES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { EmojiPicker, FormSheet, TextField } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../../profile/index.js';
import {
  createCouponAddWrite,
  createCouponDeleteWrite,
  createCouponUpdateWrite,
} from '../services/index.js';

const EMOJIS = [DEFAULT_COUPON_EMOJI, '🥐', '💆', '🎬', '🧽', '🍝', '😴', '☕', '🍨', '🚶'];

/** Edits `offer` if it has an `id`. Otherwise it holds the initial values of a new coupon, if any. */
export function CouponSheet({ offer, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const { outbox } = useAccount();
  const queueWrite = useQueueWrite();
  const { id, title = '', price = '', emoji = DEFAULT_COUPON_EMOJI } = offer;

  async function saveValues(values) {
    const fields = {
      title: values.title.trim(),
      price: parseCouponPrice(values.price),
      emoji: values.emoji,
    };
    if (!id) return outbox.add(createCouponAddWrite(me, fields));
    const changes = getChangedFields(offer, fields);
    if (changes) await outbox.add(createCouponUpdateWrite(me, id, changes));
  }

  const form = useForm({
    name: `coupon/${id ?? `new/${title}`}`,
    initial: { title, price: String(price), emoji },
    errorsOf: (values) => ({
      title: textError(values.title, TEXT_RULES.title),
      price:
        !parseCouponPrice(values.price) && t('problems.quantity', { max: LIMITS.maxCouponPrice }),
    }),
    save: saveValues,
    onDone: onClose,
  });
  const { values, errors, change } = form;
  const deletion = id && {
    label: t('couponForm.withdraw'),
    title: t('couponForm.withdrawTitle'),
    body: t('couponForm.withdrawBody'),
    confirmLabel: t('couponForm.withdrawConfirm'),
    onConfirm: () => queueWrite(createCouponDeleteWrite(me, id)),
  };

  return (
    <FormSheet
      form={form}
      title={t(id ? 'couponForm.editTitle' : 'couponForm.newTitle')}
      submitLabel={t(id ? 'common.saveShort' : 'couponForm.offer')}
      deletion={deletion}
      onClose={onClose}
    >
      <TextField
        label={t('couponForm.title')}
        value={values.title}
        error={errors.title}
        onChangeText={(text) => change({ title: text })}
      />
      <TextField
        inputMode="numeric"
        label={t('couponForm.price')}
        hint={t('couponForm.priceHint')}
        value={values.price}
        error={errors.price}
        onChangeText={(text) => change({ price: text })}
      />
      <EmojiPicker
        label={t('couponForm.picture')}
        emojis={EMOJIS}
        value={values.emoji}
        onChange={(value) => change({ emoji: value })}
      />
    </FormSheet>
  );
}
