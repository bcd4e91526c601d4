export { Photo, PhotoThumbnail } from './components/Photo.jsx';
export { PhotoField } from './components/PhotoField.jsx';
export { usePhotoPicker } from './hooks/usePhotoPicker.js';
