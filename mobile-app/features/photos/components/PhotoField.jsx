import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, PermissionNotice, Row } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { PhotoThumbnail } from './Photo.jsx';

/** `picker` is the result of `usePhotoPicker`. */
export function PhotoField({ photoId, picker, onRemove }) {
  const { t } = useTranslation();
  const sourceButton = {
    small: true,
    variant: 'soft',
    disabled: picker.isBusy,
    style: styles.grow,
  };

  return (
    <Field
      label={t('photo.label')}
      error={picker.problem === 'unreadable' && t('photo.unreadable')}
    >
      {photoId ? (
        <Row wraps>
          <PhotoThumbnail photoId={photoId} size={88} />
          <Button
            small
            variant="neutral"
            icon={Trash2}
            title={t('photo.remove')}
            onPress={onRemove}
          />
        </Row>
      ) : (
        <Row wraps gap={spacing.sm}>
          <Button
            icon={Camera}
            title={t('photo.camera')}
            onPress={picker.takePhoto}
            {...sourceButton}
          />
          <Button
            icon={ImageIcon}
            title={t('photo.library')}
            onPress={picker.choosePhoto}
            {...sourceButton}
          />
        </Row>
      )}
      {picker.problem === 'cameraDenied' && (
        <PermissionNotice icon={Camera} text={t('photo.cameraDenied')} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
