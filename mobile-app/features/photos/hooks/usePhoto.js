import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useAccount } from '../../../context/AccountContext.jsx';

const getAspectRatio = (uri) =>
  new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });

/** Returns `{ uri, aspectRatio }` once the photo is on this phone, and `error` if loading failed. */
export function usePhoto(photoId) {
  const { photos } = useAccount();
  const { data, error } = useQuery({
    queryKey: ['photos', photoId],
    async queryFn() {
      const uri = await photos.loadPhoto(photoId);
      return { uri, aspectRatio: await getAspectRatio(uri) };
    },
    // iOS moves the app's container at each update, so a stored URI would go stale.
    meta: { isTransient: true },
  });
  return { ...data, error };
}
