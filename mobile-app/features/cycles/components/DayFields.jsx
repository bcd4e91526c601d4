import { FLOWS, SYMPTOMS } from '@kissmile/core';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Field, Row, TextField, TileGrid } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

export function DayFields({ form: { values, errors, changeField } }) {
  const { t } = useTranslation();

  function toggleSymptom(symptom) {
    const wasChecked = values.symptoms.includes(symptom);
    const isChecked = (other) =>
      other === symptom ? !wasChecked : values.symptoms.includes(other);
    changeField('symptoms', SYMPTOMS.filter(isChecked));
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
        onChange={(flow) => changeField('flow', flow)}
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
        onChangeText={(note) => changeField('note', note)}
      />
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
