import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Heart from 'lucide-react-native/icons/heart';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  ErrorNotice,
  MediaRow,
  Notice,
  PageIntro,
  Screen,
  Text,
  TopBar,
} from '../../../components/index.js';
import { useUnsentCount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useMe } from '../../profile/index.js';
import { FactList } from '../components/FactList.jsx';
import { useExport } from '../hooks/useExport.js';

const FACT_ICONS = { own: UserRound, shared: Heart, safety: ShieldCheck };

export function ExportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { formerCouples } = useMe();
  const unsentCount = useUnsentCount();

  return (
    <Screen header={<TopBar goesBack title={t('navigation.Export')} />} footer={<ExportControls />}>
      <PageIntro icon={Download} title={t('export.title')} body={t('export.intro')} />
      {unsentCount > 0 && (
        <Notice icon={CloudOff} tone="warning" text={t('export.unsent', { count: unsentCount })} />
      )}
      {formerCouples.map(({ exportableUntil }) => (
        <Notice
          key={exportableUntil}
          icon={Unlink}
          tone="info"
          text={t('export.formerCouple', { when: format.dayAndTime(exportableUntil) })}
        />
      ))}
      <FactList icons={FACT_ICONS} getText={(key) => t(`export.facts.${key}`)} />
    </Screen>
  );
}

function ExportControls() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { download, sharing, byteCount, startDownload, cancelDownload } = useExport();
  const size = useFormat().fileSize(byteCount);

  if (download.isPending) {
    return (
      <MediaRow
        leading={<ActivityIndicator aria-label={t('common.loading')} color={tones.accent.ink} />}
        trailing={<Button variant="neutral" title={t('common.cancel')} onPress={cancelDownload} />}
      >
        <Text>{byteCount > 0 ? t('export.progress', { size }) : t('export.preparing')}</Text>
      </MediaRow>
    );
  }
  if (download.isSuccess) {
    return (
      <>
        <Notice icon={FileCheck} tone="success" text={t('export.ready', { size })} />
        <Button
          icon={Share2}
          title={t('export.share')}
          busy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={sharing.error ? { message: t('export.shareFailed') } : download.error} />
      <Button title={t('export.start')} onPress={startDownload} />
    </>
  );
}
