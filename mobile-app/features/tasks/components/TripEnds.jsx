import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { OpenInMapsButton } from './OpenInMapsButton.jsx';
import { PLACE_LOOKS } from './taskLooks.js';

const ENDS = Object.keys(PLACE_LOOKS);

export function TripEnds(props) {
  return ENDS.map((end) => <TripEnd key={end} end={end} {...props} />);
}

/** Like `TripEnds`, with a button beside each place that opens it in the maps app. */
export function NavigableTripEnds({ task }) {
  return (
    <View style={styles.rows}>
      {ENDS.map((end) => (
        <Row key={end}>
          <View style={styles.label}>
            <TripEnd task={task} end={end} variant="strong" selectable />
          </View>
          <OpenInMapsButton task={task} end={end} />
        </Row>
      ))}
    </View>
  );
}

function TripEnd({ task, end, ...text }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <DetailRow label={t(`pickupForm.${end}.label`)} {...PLACE_LOOKS[end]} {...text}>
      {format.place(task[end])}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  // The buttons are taller than the text, which would otherwise pad the card unevenly.
  rows: { gap: spacing.xs, marginVertical: -spacing.sm },
  label: { flex: 1 },
});
