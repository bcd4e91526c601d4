/** The texts of iOS's permission prompts, for app.config.js. They follow the phone's language. */
export const PERMISSION_REASONS = {
  en: {
    location:
      'Kissmile uses your location to pin a pick-up point, and to show your partner the route while you drive a ride.',
    motion: 'Kissmile records rides by location alone and reads no motion data.',
    camera: 'Kissmile uses the camera to show your partner what to buy.',
    photos: 'Kissmile uses the photo you choose to show your partner what to buy.',
    faceId: 'Kissmile uses Face ID to unlock the app, if you turn its lock on.',
  },
  es: {
    location:
      'Kissmile usa tu ubicación para marcar un punto de recogida y mostrar la ruta a tu pareja mientras conduces.',
    motion: 'Kissmile graba los viajes solo con la ubicación y no lee datos de movimiento.',
    camera: 'Kissmile usa la cámara para mostrar a tu pareja qué comprar.',
    photos: 'Kissmile usa la foto que elijas para mostrar a tu pareja qué comprar.',
    faceId: 'Kissmile usa Face ID para desbloquear la app, si activas su bloqueo.',
  },
  fr: {
    location:
      'Kissmile utilise ta position pour placer un point de départ, et montrer le tracé à ta moitié quand tu conduis.',
    motion:
      'Kissmile enregistre les trajets par la position seule et ne lit aucune donnée de mouvement.',
    camera: 'Kissmile utilise l’appareil photo pour montrer à ta moitié quoi acheter.',
    photos: 'Kissmile utilise la photo choisie pour montrer à ta moitié quoi acheter.',
    faceId: 'Kissmile utilise Face ID pour déverrouiller l’app, si tu actives son verrouillage.',
  },
  'zh-Hant': {
    location: 'Kissmile 會使用你的位置來標記上車地點，並在你開車接送時讓另一半看到路線。',
    motion: 'Kissmile 只用位置記錄接送，不會讀取動作資料。',
    camera: 'Kissmile 會使用相機，讓另一半知道要買什麼。',
    photos: 'Kissmile 會使用你選的照片，讓另一半知道要買什麼。',
    faceId: 'Kissmile 會在你開啟 App 鎖定後，使用 Face ID 解鎖。',
  },
};
