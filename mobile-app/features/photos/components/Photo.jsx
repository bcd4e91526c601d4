import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { usePhoto } from '../hooks/usePhoto.js';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** The whole photo, uncropped and as wide as its parent. */
export function Photo({ photoId, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, aspectRatio = MAX_ASPECT_RATIO, error } = usePhoto(photoId);
  const frameRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <View
      style={[
        styles.frame,
        styles.large,
        { aspectRatio: frameRatio, backgroundColor: colors.field },
      ]}
    >
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && error && (
        <>
          <ImageIcon size={28} strokeWidth={1.6} color={colors.soft} />
          <Text variant="small" tone="soft" centred>
            {error.isFinal ? error.message : t('photo.loadsWhenOnline')}
          </Text>
        </>
      )}
      {!uri && !error && <ActivityIndicator aria-label={t('common.loading')} color={colors.soft} />}
    </View>
  );
}

export function PhotoThumbnail({ photoId, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri } = usePhoto(photoId);
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo.attached')}
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.field }]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <ImageIcon size={20} strokeWidth={1.6} color={colors.soft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  large: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.lg },
});
