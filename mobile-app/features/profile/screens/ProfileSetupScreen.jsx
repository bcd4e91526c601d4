import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button, SetupStep } from '../../../components/index.js';
import { SignOutButton } from '../../auth/index.js';
import { ProfileFields } from '../components/ProfileFields.jsx';
import { useProfileForm } from '../hooks/useProfileForm.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <SetupStep
      step={1}
      icon={UserRound}
      title={t('profile.setupTitle')}
      intro={t('profile.setupIntro')}
      footer={<Button title={t('profile.continue')} onPress={form.submit} />}
    >
      <ProfileFields form={form} />
      <SignOutButton />
    </SetupStep>
  );
}
