export const settingsMessages = {
  settings: {
    account: 'Cuenta',
    cycleLog: 'Registro menstrual',
    phone: 'Este teléfono',
    data: 'Tus datos',
    privacyHint: 'Qué se guarda y quién lo ve',
    appearance: 'Apariencia',
    language: 'Idioma',
    followPhone: 'Como el teléfono',
    light: 'Clara',
    dark: 'Oscura',
  },
  changeAddress: {
    title: 'Usar uno nuevo',
    intro: 'Le enviaremos un código. Desde entonces, el anterior ya no servirá para entrar.',
    submit: 'Confirmar el cambio',
    unchanged: 'Ya entras con ese.',
    changed: 'Ahora entras con {{address}}',
  },
  notificationSettings: {
    blocked: 'Este teléfono no permite las notificaciones de Kissmile.',
    footnote: 'Lo que desactives sigue apareciendo en Avisos.',
    switches: {
      pickups: { label: 'Viajes', hint: 'Peticiones y cada paso' },
      shopping: { label: 'Compras', hint: 'Peticiones y cada paso' },
      wishList: { label: 'Deseos', hint: 'Cuando se tacha algo' },
      cards: { label: 'Tarjetas', hint: 'Tarjetas y botellas' },
      coupons: { label: 'Vales', hint: 'Ofrecidos, canjeados, cumplidos o anulados' },
      nudges: { label: 'Toques', hint: 'Como «En la puerta»' },
      calendar: { label: 'Calendario', hint: 'Eventos nuevos, cambiados o eliminados' },
      eventReminders: { label: 'Recordatorios de eventos', hint: 'Antes de que empiecen' },
      cycleReminders: {
        label: 'Recordatorios del periodo',
        hint: 'Dos días antes, con discreción',
      },
    },
  },
  permissions: {
    allow: 'Permitir',
    statuses: {
      granted: 'Permitido',
      requestable: 'Aún no',
      denied: 'Denegado',
      approximate: 'Aproximada',
      off: 'Desactivada',
    },
    kinds: {
      notifications: {
        label: 'Notificaciones',
        purpose: 'Para avisarte de peticiones, tarjetas y recordatorios con la app cerrada.',
      },
      location: {
        label: 'Ubicación',
        purpose:
          'Para marcar un punto de recogida y grabar la ruta mientras conduces. La ruta necesita tu ubicación exacta.',
      },
      camera: { label: 'Cámara', purpose: 'Para añadir una foto a una petición de compra.' },
      alarms: {
        label: 'Alarmas y recordatorios',
        purpose: 'Sin esto, Android puede retrasar un recordatorio hasta una hora.',
      },
    },
  },
  appLock: {
    setting: 'Bloqueo de la app',
    settingHint: 'Cara, huella o código',
    noPasscode: 'Primero configura un bloqueo de pantalla en tu teléfono.',
    prompt: 'Confirma que eres tú',
    title: 'Kissmile está bloqueado',
    body: 'Ábrelo con tu cara, tu huella o tu código.',
    unlock: 'Desbloquear',
  },
};
