import { LIMITS } from '@kissmile/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
const JPEG_QUALITY = 0.7;

/** Re-encodes the picked image, because it may be HEIC and may carry GPS tags. */
async function encodeAsJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  const edge = LIMITS.photoEdgePixels;
  if (Math.max(width, height) > edge)
    context.resize(width > height ? { width: edge } : { height: edge });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();

  const jpegFile = new File(saved.uri);
  const bytes = await jpegFile.bytes();
  // Both are copies in the cache directory. The picker never returns the library's own file.
  jpegFile.delete();
  new File(uri).delete();
  return bytes;
}

const readPickerResult = (result) => (result?.assets ? encodeAsJpeg(result.assets[0]) : null);

/** Each `…Photo` function resolves to JPEG bytes, or to null if no photo was chosen. */
export const photoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(readPickerResult),

  choosePhoto: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(readPickerResult),

  /** Android may destroy the app's activity while the camera is open, and keeps the result. */
  recoverPhoto: () => ImagePicker.getPendingResultAsync().then(readPickerResult),
};
