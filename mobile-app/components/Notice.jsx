import { StyleSheet } from 'react-native';
import { GUTTER, radii } from '../constants/theme.js';
import { useTheme } from '../context/ThemeContext.jsx';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { Card } from './Card.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

export function Notice({ icon: Icon, tone = 'neutral', text, children }) {
  const { tones } = useTheme();
  useAnnouncement(text);
  return (
    <Card tone={tone} style={styles.notice}>
      <Row>
        <Icon size={18} color={tones[tone].ink} />
        <Text variant="small" fills>
          {text}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GUTTER, borderRadius: radii.md },
});
