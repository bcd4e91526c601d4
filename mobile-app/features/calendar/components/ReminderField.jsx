import { isNotificationEnabled, MINUTE_MS, REMINDER_OFFSETS_MINUTES } from '@kissmile/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, Field, Notice, PermissionNotice, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { usePermissions } from '../../../hooks/usePermissions.js';
import { useMe } from '../../profile/index.js';
import { listFutureOffsets } from '../services/eventValues.js';

export function ReminderField({ form: { values, change } }) {
  const { t } = useTranslation();
  const { reminders, allDay } = values;
  const hasReminders = reminders.length > 0;
  const futureOffsets = listFutureOffsets(values, useNow(MINUTE_MS));
  const pastOffset =
    values.repeat === 'none' && reminders.find((offset) => !futureOffsets.includes(offset));

  function toggleOffset(offset) {
    const offsets = reminders.includes(offset)
      ? reminders.filter((other) => other !== offset)
      : [...reminders, offset];
    change({ reminders: offsets.sort((a, b) => a - b) });
  }

  return (
    <>
      <Field
        label={t('eventForm.reminders')}
        hint={allDay && hasReminders && t('eventForm.allDayReminderHint')}
      >
        <Row wraps gap={spacing.sm} role="group" aria-label={t('eventForm.reminders')}>
          {REMINDER_OFFSETS_MINUTES.map((offset) => (
            <Chip
              key={offset}
              role="checkbox"
              label={t(`eventForm.offsets.${offset}`)}
              icon={reminders.includes(offset) ? Bell : undefined}
              isChecked={reminders.includes(offset)}
              onPress={() => toggleOffset(offset)}
              style={styles.chip}
            />
          ))}
        </Row>
      </Field>
      {pastOffset && (
        <Notice
          icon={BellOff}
          tone="warning"
          text={t('eventForm.reminderInPast', { offset: t(`eventForm.offsets.${pastOffset}`) })}
        />
      )}
      {hasReminders && <PermissionHelp />}
    </>
  );
}

function PermissionHelp() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { user } = useMe();
  const { notifications: permission = 'granted' } = usePermissions().statuses;

  if (!isNotificationEnabled(user, 'event_reminder'))
    return <Notice icon={BellOff} tone="warning" text={t('eventForm.remindersSwitchedOff')} />;
  if (permission !== 'granted')
    return <PermissionNotice icon={BellOff} text={t('eventForm.notificationsOff')} />;
  // expo-notifications cannot read this permission, so the link shows wherever the setting exists.
  if (!system.hasExactAlarmSetting) return null;
  return (
    <Button
      small
      variant="plain"
      title={t('eventForm.allowExactAlarms')}
      onPress={system.openExactAlarmSettings}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
