import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Rise, Text } from '../../../components/index.js';
import {
  BAR_MAX_FONT_SCALE,
  FLOATING_BAR_SPACE,
  radii,
  spacing,
} from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

export function UndoBar({ item, onUndo }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const message = t('wishList.ticked', { text: item.text });
  useAnnouncement(message);
  return (
    <Rise style={styles.position}>
      <Card tone="accent" style={[styles.bar, { boxShadow: shadows.floating }]}>
        <Text variant="small" maxLineCount={2} maxFontScale={BAR_MAX_FONT_SCALE} fills>
          {message}
        </Text>
        <Button
          small
          maxFontScale={BAR_MAX_FONT_SCALE}
          variant="plain"
          icon={Undo2}
          title={t('common.undo')}
          onPress={onUndo}
        />
      </Card>
    </Rise>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: FLOATING_BAR_SPACE,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
});
