import { getWallClock } from '@kissmile/core';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, PastDateField, TextField } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { useNamesForm } from '../hooks/useNamesForm.js';

export function NamesForm() {
  const { t } = useTranslation();
  const { user, partner, couple } = useMe();
  const { timeZone } = useLocale();
  const { values, errors, isChanged, change, submit } = useNamesForm();
  const name = partner.nickname ?? t('common.yourPartner');

  // The colour and the cars save at once, so a user may leave without tapping Save.
  const navigation = useNavigation();
  const submitIfChanged = useEffectEvent(() => isChanged && submit());
  useEffect(() => navigation.addListener('blur', () => submitIfChanged()), [navigation]);

  return (
    <Card>
      <PastDateField
        icon={CalendarHeart}
        label={t('theme.startDate')}
        placeholder={t('theme.startDatePlaceholder')}
        clearLabel={t('theme.clearStartDate')}
        value={values.startDate}
        defaultDate={getWallClock(couple.pairedAt, timeZone).date}
        error={errors.startDate}
        onChange={(startDate) => change({ startDate })}
      />
      <TextField
        autoCapitalize="words"
        label={t('theme.partnerPetName', { name })}
        placeholder={name}
        value={values.partnerPetName}
        error={errors.partnerPetName}
        onChangeText={(partnerPetName) => change({ partnerPetName })}
      />
      <TextField
        autoCapitalize="words"
        label={t('theme.ownPetName', { name })}
        placeholder={user.nickname}
        value={values.ownPetName}
        error={errors.ownPetName}
        onChangeText={(ownPetName) => change({ ownPetName })}
      />
      <Button title={t('common.save')} disabled={!isChanged} onPress={submit} />
    </Card>
  );
}
