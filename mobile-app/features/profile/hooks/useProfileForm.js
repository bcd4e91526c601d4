import { TEXT_RULES, getWallClock } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../components/MeProvider.jsx';
import { profileWrite } from '../services/index.js';

export function useProfileForm({ confirmation, onDone } = {}) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { outbox } = useAccount();
  const { timeZone } = useLocale();

  return useForm({
    name: 'profile',
    initial: { nickname: user.nickname ?? '', gender: user.gender, birthday: user.birthday },
    confirmation,
    onDone,
    errorsOf: ({ nickname, gender, birthday }) => ({
      nickname: textError(nickname, TEXT_RULES.name),
      gender: !gender && t('profile.genderMissing'),
      birthday:
        birthday &&
        birthday > getWallClock(Date.now(), timeZone).date &&
        t('profile.birthdayAhead'),
    }),
    async save(values) {
      const changes = getChangedFields(user, { ...values, nickname: values.nickname.trim() });
      if (changes) await outbox.add(profileWrite(changes));
    },
  });
}
