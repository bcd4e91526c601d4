import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useDevice } from '../../../context/KissmileContext.jsx';

export function OpenInMapsButtons({ task }) {
  const { t } = useTranslation();
  const { system, snackbar } = useDevice();

  function renderButton(end) {
    const title = t(`pickupForm.${end}.label`);
    const place = { ...task[end], label: task[end].label || title };
    return (
      <Button
        small
        variant="neutral"
        icon={Navigation}
        title={title}
        aria-label={t('format.labelled', { label: t('pickup.openInMaps'), value: title })}
        onPress={() => system.openInMaps(place).catch(() => snackbar.show(t('pickup.noMapsApp')))}
        style={styles.button}
      />
    );
  }

  return (
    <Field label={t('pickup.openInMaps')}>
      <Row wraps gap={spacing.sm}>
        {renderButton('pickup')}
        {renderButton('destination')}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
