import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Text } from '../../../components/index.js';
import { useTheme } from '../../../context/ThemeContext.jsx';

const SIZE = 84;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Shows how far `dayNumber`, counted from 1, is through the current cycle. */
export function CycleRing({ dayNumber, cycleLength }) {
  const { t } = useTranslation();
  const { danger } = useTheme().tones;
  const arcLength = Math.min(1, dayNumber / cycleLength) * CIRCUMFERENCE;
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={danger.ink} strokeOpacity={0.2} />
        <Circle
          {...CIRCLE}
          stroke={danger.ink}
          strokeLinecap="round"
          strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="caption" tone="soft" maxFontScale={1.2}>
        {t('cycle.day')}
      </Text>
      <Text variant="title" maxFontScale={1.2}>
        {dayNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
