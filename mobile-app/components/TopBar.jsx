import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, spacing } from '../constants/theme.js';
import { useFontScale } from '../context/FontScaleContext.jsx';
import { useGoBack } from '../hooks/useGoBack.js';
import { IconButton } from './IconButton.jsx';
import { Row } from './Row.jsx';
import { Text } from './Text.jsx';

/** A screen's title after the menu button, or after Back. `children` are its actions. */
export function TopBar({ title, overline, goesBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useFontScale();
  const goBack = useGoBack();
  return (
    <Row style={styles.bar}>
      {goesBack ? (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      ) : (
        <IconButton
          icon={Menu}
          label={t('navigation.menu')}
          onPress={() => navigation.openDrawer()}
        />
      )}
      <View style={styles.titles}>
        {overline && (
          <Text variant="caption" tone="soft" maxFontScale={BAR_MAX_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text
          variant="title"
          role="heading"
          maxLineCount={1}
          maxFontScale={isCompact ? 1 : BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
