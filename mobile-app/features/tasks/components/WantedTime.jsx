import { HOUR_MS, toInstant } from '@kissmile/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Choices, DateField } from '../../../components/index.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { TIME_CHOICES } from '../services/pickupValues.js';

const hourAfterNext = () => toInstant((Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS);

export function WantedTime({ form: { values, errors, change } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { time, customAt } = values;
  const picker = {
    value: new Date(customAt),
    onChange: (date) => change({ customAt: toInstant(date) }),
  };

  return (
    <>
      <Choices
        label={t('pickupForm.when')}
        options={TIME_CHOICES}
        labelOf={(choice) => t(`pickupForm.times.${choice}`)}
        value={time}
        onChange={(choice) => change({ time: choice, customAt: customAt ?? hourAfterNext() })}
      />
      {time === 'custom' && (
        <>
          <DateField
            mode="date"
            icon={Calendar}
            label={t('pickupForm.day')}
            text={format.day(customAt)}
            {...picker}
          />
          <DateField
            mode="time"
            icon={Clock}
            label={t('pickupForm.time')}
            text={format.time(customAt)}
            error={errors.time}
            {...picker}
          />
        </>
      )}
    </>
  );
}
