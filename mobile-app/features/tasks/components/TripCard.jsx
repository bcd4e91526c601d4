import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { NavigableTripEnds, TripEnds } from './TripEnds.jsx';

export function TripCard({ task, isNavigable }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {isNavigable ? <NavigableTripEnds task={task} /> : <TripEnds task={task} selectable />}
      <DetailRow icon={Clock} label={t('pickupForm.when')}>
        {format.dayAndTime(task.wantedAt)}
      </DetailRow>
      {task.note !== '' && (
        <DetailRow icon={MessageSquareText} label={t('pickup.note')} selectable>
          {task.note}
        </DetailRow>
      )}
    </Card>
  );
}
