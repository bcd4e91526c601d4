import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { PLACE_LOOKS } from './taskLooks.js';

export function TripEnds({ task, ...text }) {
  const { t } = useTranslation();
  const format = useFormat();
  return Object.entries(PLACE_LOOKS).map(([end, look]) => (
    <DetailRow key={end} label={t(`pickupForm.${end}.label`)} {...look} {...text}>
      {format.place(task[end])}
    </DetailRow>
  ));
}
