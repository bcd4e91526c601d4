import { CYCLE_DAY_DEFAULTS, FLOWS, SYMPTOMS, TEXT_RULES } from '@kissmile/core';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, Field, Row, TextField, TileGrid } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useForm } from '../../../hooks/useForm.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';
import { useMe } from '../../profile/index.js';
import { createLogDayWrite, getCycleDraftName } from '../services/index.js';

/** Edits `day`, or logs `date` if `day` is undefined. */
export function DayForm({ ownerId, date, day = CYCLE_DAY_DEFAULTS, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { outbox } = useAccount();

  /** Sends only what differs, so that the partner's change to another field stays. */
  async function saveValues({ flow, symptoms, note }) {
    const changes = getChangedFields(day, { flow, symptoms, note: note.trim() });
    if (!changes) return;
    const typed = changes.note
      ? { text: `${format.dayAndMonth(date)}\n${changes.note}` }
      : undefined;
    await outbox.add(createLogDayWrite(me, { ...changes, ownerId, date }, typed));
  }

  const { values, errors, isChanged, change, discard, submit } = useForm({
    name: getCycleDraftName(ownerId, date),
    initial: { flow: day.flow, symptoms: day.symptoms, note: day.note },
    errorsOf: ({ note }) => ({ note: textError(note, TEXT_RULES.note) }),
    save: saveValues,
    onDone,
  });

  function toggleSymptom(symptom) {
    const wasChecked = values.symptoms.includes(symptom);
    const isChecked = (other) =>
      other === symptom ? !wasChecked : values.symptoms.includes(other);
    change({ symptoms: SYMPTOMS.filter(isChecked) });
  }

  const flowOptions = FLOWS.map((flow, dropCount) => ({
    value: flow,
    label: t(`cycle.flows.${flow}`),
    tone: dropCount > 0 ? 'danger' : 'neutral',
    picture: <FlowDrops dropCount={dropCount} />,
  }));

  return (
    <>
      <TileGrid
        label={t('cycle.flow')}
        columnCount={4}
        options={flowOptions}
        value={values.flow}
        onChange={(flow) => change({ flow })}
      />
      <Field label={t('cycle.symptomsLabel')}>
        <Row wraps gap={6} role="group" aria-label={t('cycle.symptomsLabel')}>
          {SYMPTOMS.map((symptom) => (
            <Chip
              key={symptom}
              role="checkbox"
              label={t(`cycle.symptoms.${symptom}`)}
              isChecked={values.symptoms.includes(symptom)}
              onPress={() => toggleSymptom(symptom)}
              style={styles.growing}
            />
          ))}
        </Row>
      </Field>
      <TextField
        multiline
        isCompact
        label={t('cycle.note')}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => change({ note })}
      />
      <Row>
        {isChanged && <Button variant="neutral" title={t('common.reset')} onPress={discard} />}
        <Button title={t('cycle.save')} onPress={submit} style={styles.growing} />
      </Row>
    </>
  );
}

function FlowDrops({ dropCount }) {
  const { colors, tones } = useTheme();
  if (dropCount === 0) return <DropletOff size={16} color={colors.soft} />;
  return (
    <Row gap={0}>
      {Array.from({ length: dropCount }, (_, index) => (
        <Droplet key={index} size={16} color={tones.danger.ink} fill={tones.danger.ink} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
