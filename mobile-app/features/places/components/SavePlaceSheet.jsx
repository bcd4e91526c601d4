import { getItemKey, LIMITS, TEXT_RULES } from '@kissmile/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Row, Sheet, TextField } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { textError } from '../../../i18n/textError.js';
import { useMe } from '../../profile/index.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { createPlaceSaveWrite } from '../services/index.js';

export function SavePlaceSheet({ place, onSaved, onClose }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { places, usualPlaces } = usePlaces();
  const queueWrite = useQueueWrite();
  const [label, setLabel] = useState(place.label);
  const [error, setError] = useState(null);
  const isReplacement = places.some((saved) => getItemKey(saved.label) === getItemKey(label));

  function changeLabel(text) {
    setLabel(text);
    setError(null);
  }

  async function savePlace() {
    const max = LIMITS.placesPerUser;
    const isFull = !isReplacement && places.length >= max;
    const problem = isFull ? t('places.full', { max }) : textError(label, TEXT_RULES.title);
    if (problem) return setError(problem);

    const namedPlace = { ...place, label: label.trim() };
    if (!(await queueWrite(createPlaceSaveWrite(user.id, namedPlace)))) return;
    onSaved(namedPlace);
    onClose();
  }

  return (
    <Sheet
      title={t('places.save')}
      footer={<Button title={t('common.saveShort')} onPress={savePlace} />}
      onClose={onClose}
    >
      <Row wraps gap={spacing.sm}>
        {usualPlaces.map((usualPlace) => (
          <Chip
            key={usualPlace.label}
            {...usualPlace}
            onPress={() => changeLabel(usualPlace.label)}
          />
        ))}
      </Row>
      <TextField
        label={t('places.name')}
        hint={t(isReplacement ? 'places.replaces' : 'places.private')}
        value={label}
        error={error}
        onChangeText={changeLabel}
        onSubmitEditing={savePlace}
      />
    </Sheet>
  );
}
