import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/index.js';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { ProfileFields } from '../components/ProfileFields.jsx';
import { useProfileForm } from '../hooks/useProfileForm.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm({ confirmation: t('profile.saved'), onDone: useGoBack() });
  return (
    <FormScreen form={form} title={t('navigation.Profile')} submitLabel={t('common.save')}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
