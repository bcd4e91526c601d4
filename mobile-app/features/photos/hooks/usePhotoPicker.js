import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';

/**
 * Stores a photo from the camera or the library and passes its id to `onPicked`.
 * `problem` is null, 'cameraDenied' or 'unreadable'.
 */
export function usePhotoPicker(onPicked) {
  const { photoPicker } = useDevice();
  const { photos } = useAccount();
  const [problem, setProblem] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  async function storePhoto(getBytes) {
    const bytes = await getBytes();
    if (bytes) onPicked(await photos.addPhoto(bytes));
  }

  async function openPicker(getBytes) {
    setProblem(null);
    setIsBusy(true);
    await storePhoto(getBytes).catch(() => setProblem('unreadable'));
    setIsBusy(false);
  }

  async function takePhotoIfPermitted() {
    if (await photoPicker.requestCameraPermission()) return photoPicker.takePhoto();
    setProblem('cameraDenied');
    return null;
  }

  const recoverPhoto = useEffectEvent(() => storePhoto(photoPicker.recoverPhoto));
  useEffect(() => {
    recoverPhoto().catch(() => setProblem('unreadable'));
  }, []);

  return {
    problem,
    isBusy,
    takePhoto: () => openPicker(takePhotoIfPermitted),
    choosePhoto: () => openPicker(photoPicker.choosePhoto),
  };
}
