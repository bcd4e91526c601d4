import { CARD_KINDS, countCodePoints, TEXT_RULES } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { Choices, EmojiPicker, Field, FormScreen, TileGrid } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { useMe } from '../../profile/index.js';
import { BottleLandingNotice } from '../components/BottleLandingNotice.jsx';
import { CardFace } from '../components/CardFace.jsx';
import { WrapperThumbnail } from '../components/CardThumbnail.jsx';
import { useCardForm } from '../hooks/useCardForm.js';
import { useOccasions } from '../hooks/useOccasions.js';
import { useScrollAboveKeyboard } from '../hooks/useScrollAboveKeyboard.js';
import { useSuggestedOccasion } from '../hooks/useSuggestedOccasion.js';

const STICKERS = ['💋', '💖', '😘', '🤗', '🌹', '💐', '🐻', '🍰', '🎉', '🌟'];

/** Route params: `id`, `initialBody`, `preset` and `refusedId`, as `useCardForm` takes them. */
export function CardFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const { user, partnerName: name } = useMe();
  const { openOccasions, nextOccasion, formatOccasionName } = useOccasions();
  const defaultOccasion = useSuggestedOccasion(openOccasions) ?? openOccasions[0];
  const { scrollViewProps, onTargetLayout } = useScrollAboveKeyboard();

  function showSentBox() {
    // Going back first removes the form from the navigation history.
    goBack();
    navigation.navigate('Mailbox', { box: 'sent' });
  }

  const form = useCardForm({ ...route.params, openOccasions, onDone: showSentBox });
  const { values, fields, errors, change } = form;
  const isHolidayClosed = openOccasions.length === 0;

  const kindOptions = CARD_KINDS.map((kind) => ({
    value: kind,
    label: t(`cardForm.kinds.${kind}`),
    picture: <WrapperThumbnail kind={kind} size={40} />,
    isDisabled: kind === 'holiday' && isHolidayClosed,
  }));
  const nextOccasionHint = t('cardForm.nextOccasion', {
    occasion: formatOccasionName(nextOccasion),
    date: format.calendarDate(nextOccasion.opensOn),
  });
  const lengthHint = t('cardForm.length', {
    length: countCodePoints(fields.body),
    max: TEXT_RULES.cardBody.max,
  });
  const deliveryHint = t(
    values.kind === 'bottle' ? 'cardForm.bottleDelivery' : 'cardForm.instantDelivery',
  );

  return (
    <FormScreen
      {...scrollViewProps}
      form={form}
      errorSummary={errors.kind || errors.body}
      title={t('cardForm.title')}
      submitLabel={t(values.kind === 'bottle' ? 'cardForm.sendBottle' : 'cardForm.send', { name })}
    >
      <TileGrid
        label={t('cardForm.kind')}
        columnCount={3}
        options={kindOptions}
        value={values.kind}
        hint={isHolidayClosed && nextOccasionHint}
        error={errors.kind}
        onChange={(kind) => change({ kind, occasionId: defaultOccasion?.id })}
      />
      {fields.occasion && !isHolidayClosed && (
        <Choices
          label={t('cardForm.occasion')}
          options={openOccasions.map(({ id }) => id)}
          labelOf={(id) => formatOccasionName(openOccasions.find((occasion) => occasion.id === id))}
          value={fields.occasion}
          onChange={(occasionId) => change({ occasionId })}
        />
      )}
      {values.kind === 'bottle' && <BottleLandingNotice />}
      <Field
        onLayout={onTargetLayout}
        hint={`${deliveryHint} · ${lengthHint}`}
        error={errors.body && `${errors.body} ${lengthHint}`}
      >
        <CardFace
          card={{ ...fields, body: values.body, senderId: user.id }}
          onChangeBody={(body) => change({ body })}
        />
      </Field>
      {values.kind !== 'bottle' && (
        <EmojiPicker
          label={t('cardForm.sticker')}
          emojis={STICKERS}
          value={values.sticker}
          onChange={(sticker) => change({ sticker: sticker === values.sticker ? null : sticker })}
        />
      )}
    </FormScreen>
  );
}
