import { GENDERS } from '@kissmile/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Cake from 'lucide-react-native/icons/cake';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Choices, DateField, IconButton, TextField } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';

const PICKER_STARTS_AT = '1995-06-15';

export function ProfileFields({ form: { values, errors, change } }) {
  const { t } = useTranslation();
  const format = useFormat();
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
      <DateField
        mode="date"
        icon={Cake}
        label={t('profile.birthday')}
        placeholder={t('profile.birthdayPlaceholder')}
        text={values.birthday && format.calendarDate(values.birthday)}
        value={parseISO(values.birthday ?? PICKER_STARTS_AT)}
        minimumDate={parseISO('1900-01-01')}
        maximumDate={new Date()}
        error={errors.birthday}
        onChange={(date) => change({ birthday: lightFormat(date, 'yyyy-MM-dd') })}
      >
        {values.birthday && (
          <IconButton
            icon={X}
            label={t('profile.clearBirthday')}
            onPress={() => change({ birthday: null })}
          />
        )}
      </DateField>
    </>
  );
}
