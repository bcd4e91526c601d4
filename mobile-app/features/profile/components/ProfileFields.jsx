import { GENDERS } from '@kissmile/core';
import Cake from 'lucide-react-native/icons/cake';
import { useTranslation } from 'react-i18next';
import { Choices, PastDateField, TextField } from '../../../components/index.js';

const PICKER_STARTS_AT = '1995-06-15';

export function ProfileFields({ form: { values, errors, change } }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('profile.nickname')}
        placeholder={t('profile.nicknamePlaceholder')}
        autoCapitalize="words"
        autoComplete="nickname"
        value={values.nickname}
        error={errors.nickname}
        onChangeText={(nickname) => change({ nickname })}
      />
      <Choices
        label={t('profile.gender')}
        options={GENDERS}
        labelOf={(gender) => t(`profile.genders.${gender}`)}
        value={values.gender}
        error={errors.gender}
        onChange={(gender) => change({ gender })}
      />
      <PastDateField
        icon={Cake}
        label={t('profile.birthday')}
        placeholder={t('profile.birthdayPlaceholder')}
        clearLabel={t('profile.clearBirthday')}
        value={values.birthday}
        defaultDate={PICKER_STARTS_AT}
        error={errors.birthday}
        onChange={(birthday) => change({ birthday })}
      />
    </>
  );
}
