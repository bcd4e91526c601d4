export const settingsMessages = {
  settings: {
    account: 'Account',
    cycleLog: 'Period log',
    phone: 'This phone',
    data: 'Your data',
    privacyHint: 'What is stored, and who sees it',
    appearance: 'Appearance',
    language: 'Language',
    followPhone: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  changeAddress: {
    title: 'Use a new one',
    intro: 'We’ll send it a code. From then on, the old one no longer signs you in.',
    submit: 'Confirm the change',
    unchanged: 'You already sign in with that one.',
    changed: 'You now sign in with {{address}}',
  },
  notificationSettings: {
    blocked: 'This phone does not allow Kissmile’s notifications.',
    footnote: 'What you switch off still shows in Activity.',
    switches: {
      pickups: { label: 'Pick-ups', hint: 'Requests, and each step' },
      shopping: { label: 'Shopping', hint: 'Requests, and each step' },
      wishList: { label: 'Wish list', hint: 'When an item is ticked off' },
      cards: { label: 'Cards', hint: 'Cards and drift bottles' },
      coupons: { label: 'Coupons', hint: 'Offered, redeemed, given or called off' },
      nudges: { label: 'Nudges', hint: 'Like “I’m outside”' },
      calendar: { label: 'Calendar changes', hint: 'New, changed or deleted events' },
      eventReminders: { label: 'Event reminders', hint: 'Before an event begins' },
      cycleReminders: { label: 'Period reminders', hint: 'Two days ahead, worded discreetly' },
    },
  },
  permissions: {
    allow: 'Allow',
    statuses: {
      granted: 'Allowed',
      requestable: 'Not yet',
      denied: 'Denied',
      approximate: 'Approximate',
      off: 'Switched off',
    },
    kinds: {
      notifications: {
        label: 'Notifications',
        purpose: 'To tell you of requests, cards and reminders while the app is closed.',
      },
      location: {
        label: 'Location',
        purpose:
          'To pin a pick-up point, and to record the route while you drive. A route needs your precise location.',
      },
      camera: { label: 'Camera', purpose: 'To add a photo to a shopping request.' },
      alarms: {
        label: 'Alarms and reminders',
        purpose: 'Without this, Android may ring an event reminder up to an hour late.',
      },
    },
  },
  appLock: {
    setting: 'App lock',
    settingHint: 'Face, fingerprint or passcode',
    noPasscode: 'Set up a screen lock in your phone’s settings first.',
    prompt: 'Confirm that it’s you',
    title: 'Kissmile is locked',
    body: 'Use your face, fingerprint or passcode to open it.',
    unlock: 'Unlock',
  },
};
