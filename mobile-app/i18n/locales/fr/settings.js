export const settingsMessages = {
  settings: {
    account: 'Compte',
    cycleLog: 'Suivi des règles',
    phone: 'Ce téléphone',
    data: 'Tes données',
    privacyHint: 'Ce qui est stocké, et qui le voit',
    appearance: 'Apparence',
    language: 'Langue',
    followPhone: 'Comme le téléphone',
    light: 'Claire',
    dark: 'Sombre',
  },
  changeAddress: {
    title: 'En changer',
    intro:
      'Nous enverrons un code au nouvel identifiant. L’ancien ne permettra plus de te connecter.',
    submit: 'Confirmer',
    unchanged: 'C’est déjà ton identifiant.',
    changed: 'Tu te connectes désormais avec {{address}}',
  },
  notificationSettings: {
    blocked: 'Ce téléphone n’autorise pas les notifications de Kissmile.',
    footnote: 'Ce que tu coupes reste visible dans Activité.',
    switches: {
      pickups: { label: 'Trajets', hint: 'Les demandes et leurs étapes' },
      shopping: { label: 'Achats', hint: 'Les demandes et leurs étapes' },
      wishList: { label: 'Envies', hint: 'Quand un article est coché' },
      cards: { label: 'Cartes', hint: 'Cartes et bouteilles' },
      coupons: { label: 'Bons', hint: 'Proposés, utilisés, honorés ou annulés' },
      nudges: { label: 'Coucous', hint: 'Comme « Je suis devant »' },
      calendar: { label: 'Calendrier', hint: 'Ajouts, changements et suppressions' },
      eventReminders: { label: 'Rappels d’événements', hint: 'Avant leur début' },
      cycleReminders: { label: 'Rappels de règles', hint: 'Deux jours avant, en toute discrétion' },
    },
  },
  permissions: {
    allow: 'Autoriser',
    statuses: {
      granted: 'Autorisé',
      requestable: 'Pas encore',
      denied: 'Refusé',
      approximate: 'Imprécise',
      off: 'Coupée',
    },
    kinds: {
      notifications: {
        label: 'Notifications',
        purpose: 'Pour t’annoncer les demandes, cartes et rappels quand l’app est fermée.',
      },
      location: {
        label: 'Position',
        purpose:
          'Pour placer un point de départ, et enregistrer le tracé quand tu conduis. Un tracé demande ta position exacte.',
      },
      camera: { label: 'Appareil photo', purpose: 'Pour ajouter une photo à une demande d’achat.' },
      alarms: {
        label: 'Alarmes et rappels',
        purpose: 'Sans cela, Android peut faire sonner un rappel avec une heure de retard.',
      },
    },
  },
  appLock: {
    setting: 'Verrouillage',
    settingHint: 'Visage, empreinte ou code',
    noPasscode: 'Configure d’abord un verrouillage d’écran sur ton téléphone.',
    prompt: 'Confirme que c’est toi',
    title: 'Kissmile est verrouillé',
    body: 'Ouvre-le avec ton visage, ton empreinte ou ton code.',
    unlock: 'Déverrouiller',
  },
};
