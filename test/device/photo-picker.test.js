import { photoPicker } from '@kissmile/mobile-app/device/photoPicker.js';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function choosePhotoOfSize(width, height) {
  const deletedUris = [];
  const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///saved' })), release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation((uri) => ({
    bytes: async () => `bytes of ${uri}`,
    delete: () => deletedUris.push(uri),
  }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked', width, height }],
  });
  return { bytes: await photoPicker.choosePhoto(), context, image, deletedUris };
}

it('returns the re-encoded JPEG, not the picked file', async () => {
  const { bytes, image } = await choosePhotoOfSize(800, 600);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(bytes).toBe('bytes of file:///saved');
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])(
  'limits the longer edge of a %i × %i photo to 1,600 pixels',
  async (width, height, expectedCalls) => {
    const { context } = await choosePhotoOfSize(width, height);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

it('deletes both temporary files', async () => {
  const { deletedUris } = await choosePhotoOfSize(800, 600);
  expect(deletedUris.sort()).toEqual(['file:///picked', 'file:///saved']);
});

it('returns null when the picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.choosePhoto()).toBeNull();
});
