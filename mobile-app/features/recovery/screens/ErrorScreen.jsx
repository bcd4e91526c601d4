import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Button, PageIntro, Screen } from '../../../components/index.js';
import { GUTTER } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Omits the error's message, which may quote private data. `children` are further actions. */
export function ErrorScreen({ hasFloatingBar, onRetry, children }) {
  const { t } = useTranslation();
  useAnnouncement(t('recovery.title'));
  return (
    <Screen isCentered hasFloatingBar={hasFloatingBar} gap={GUTTER}>
      <PageIntro
        icon={Wrench}
        tone="warning"
        title={t('recovery.title')}
        body={t('recovery.body')}
      />
      <Button title={t('common.tryAgain')} onPress={onRetry} />
      {children}
    </Screen>
  );
}
