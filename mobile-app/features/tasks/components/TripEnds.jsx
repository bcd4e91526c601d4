import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { PLACE_LOOKS } from './taskLooks.js';
import { TripLine } from './TripLine.jsx';

export function TripEnds({ task, ...text }) {
  const { t } = useTranslation();
  const format = useFormat();
  return Object.entries(PLACE_LOOKS).map(([end, look]) => (
    <TripLine key={end} label={t(`pickupForm.${end}.label`)} {...look} {...text}>
      {format.place(task[end])}
    </TripLine>
  ));
}
