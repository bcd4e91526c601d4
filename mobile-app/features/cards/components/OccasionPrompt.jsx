import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useOccasions } from '../hooks/useOccasions.js';
import { useSuggestedOccasion } from '../hooks/useSuggestedOccasion.js';

/** Leads to a holiday card for the soonest open occasion that still needs one. */
export function OccasionPrompt() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { openOccasions, formatOccasionName } = useOccasions();
  const occasion = useSuggestedOccasion(openOccasions);
  if (!occasion) return null;

  return (
    <ListRow
      icon={Gift}
      iconTone="violet"
      title={formatOccasionName(occasion)}
      titleLineCount={2}
      subtitle={t('mailbox.occasionPrompt', { date: format.relativeDate(occasion.date) })}
      onPress={() =>
        navigation.navigate('CardForm', { preset: { kind: 'holiday', occasionId: occasion.id } })
      }
    />
  );
}
