import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton, Text, TextField } from '../../../components/index.js';
import { BAR_MAX_FONT_SCALE, SHEET_CLOSING_MS, spacing } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { CATEGORY_STYLES, CategoryChips } from '../../item-categories/index.js';
import { useWishComposer } from '../hooks/useWishComposer.js';

// The field stays above the list, so its placeholder must fit one line.
const INPUT_MAX_FONT_SCALE = 1.4;

/** Focuses `inputRef` once each time the route is opened with `shouldFocusInput`. */
function useRequestedFocus(inputRef) {
  const navigation = useNavigation();
  const shouldFocusInput = useRoute().params?.shouldFocusInput;
  useEffect(() => {
    if (!shouldFocusInput) return;
    // The keyboard does not open while the Add sheet still holds the window's focus.
    const timer = setTimeout(() => {
      if (navigation.isFocused()) inputRef.current.focus();
      navigation.setParams({ shouldFocusInput: false });
    }, SHEET_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [shouldFocusInput, inputRef, navigation]);
}

export function WishComposer({ openItems }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const composer = useWishComposer(openItems);
  const [isExpanded, setIsExpanded] = useState(false);
  const categoryStyle = CATEGORY_STYLES[composer.category];
  useAnnouncement(composer.feedback.message);
  useRequestedFocus(inputRef);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsExpanded(false));
    return () => subscription.remove();
  }, []);

  function submitAndFocus() {
    composer.submitDraft();
    inputRef.current.focus();
  }

  function selectCategory(category) {
    composer.changeCategory(category);
    inputRef.current.focus();
  }

  return (
    <View style={styles.composer}>
      <TextField
        ref={inputRef}
        // A single-line input would turn pasted line breaks into spaces.
        multiline
        isCompact
        maxFontScale={INPUT_MAX_FONT_SCALE}
        submitBehavior="submit"
        enterKeyHint="next"
        aria-label={t('wishList.addLabel')}
        placeholder={t('wishList.addLabel')}
        icon={categoryStyle?.icon}
        iconTone={categoryStyle?.tone}
        value={composer.text}
        error={composer.feedback.error}
        onFocus={() => setIsExpanded(true)}
        onPress={() => setIsExpanded(true)}
        onChangeText={composer.changeText}
        onSubmitEditing={composer.submitDraft}
      >
        <IconButton icon={Plus} label={t('wishList.add')} onPress={submitAndFocus} />
      </TextField>
      {isExpanded && (
        <>
          <CategoryChips value={composer.category} onChange={selectCategory} />
          <Text variant="caption" tone="soft" maxLineCount={1} maxFontScale={BAR_MAX_FONT_SCALE}>
            {composer.feedback.message ?? t('wishList.pasteHint')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
