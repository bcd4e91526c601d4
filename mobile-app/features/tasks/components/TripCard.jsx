import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { TripEnds } from './TripEnds.jsx';
import { TripLine } from './TripLine.jsx';

export function TripCard({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <TripEnds task={task} selectable />
      <TripLine icon={Clock} label={t('pickupForm.when')}>
        {format.dayAndTime(task.wantedAt)}
      </TripLine>
      {task.note !== '' && (
        <TripLine icon={MessageSquareText} label={t('pickup.note')} selectable>
          {task.note}
        </TripLine>
      )}
    </Card>
  );
}
