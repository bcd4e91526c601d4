import { LIMITS } from '@kissmile/core';

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Shrinks and re-encodes `blob` as the phone's adapter does. Rejects if it is not an image. */
async function encodeAsJpeg(blob) {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** The library is the browser's file chooser, and the camera always returns the sample photo. */
export const browserPhotoSources = {
  takePhoto: async () => encodeAsJpeg(await (await fetch('/dev/files/sample-photo.jpg')).blob()),

  async choosePhoto() {
    const file = await chooseFile();
    return file && encodeAsJpeg(file);
  },
};
