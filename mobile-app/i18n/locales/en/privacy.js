export const privacyMessages = {
  privacy: {
    title: 'Just the two of you',
    intro: 'Kissmile has no ads and no analytics, and shows your data to no other user.',
    facts: {
      account: {
        title: 'Your profile',
        body: 'Your partner sees your nickname, gender, birthday, time zone and coins. Your sign-in address is not shown to them.',
      },
      shared: {
        title: 'What you share',
        body: 'You both see all requests, photos, wishes, cards, events and coupons. A drift bottle stays hidden until it lands.',
      },
      location: {
        title: 'Your location',
        body: 'It is recorded only while you drive a ride, and that route stays with the ride. Your partner also sees a request’s pins, but not your saved places. Google or Apple draws the map, and so learns which area you look at.',
      },
      cycle: {
        title: 'Your period log',
        body: 'It belongs to you. Your partner sees it only while you share it. When you stop, their phone erases its copy the next time it connects.',
      },
      notifications: {
        title: 'Notifications',
        body: 'Those that pass through Apple or Google name no person, place or item. A period reminder says only “You have a reminder”.',
      },
      server: {
        title: 'On the server',
        body: 'All of this is stored on your Kissmile server. It is not end-to-end encrypted, so whoever runs that server could read it.',
      },
      phone: {
        title: 'On this phone',
        body: 'A copy is kept so that the app works with no signal. Signing out erases it.',
      },
      deletion: {
        title: 'When you leave',
        body: 'Shared history is deleted 30 days after you unpair. Deleting your account removes what is yours at once. A file that either of you exported stays with that person.',
      },
    },
  },
  export: {
    title: 'A copy of everything',
    intro: 'One JSON file, yours to keep or to take elsewhere.',
    facts: {
      own: {
        title: 'What is yours',
        body: 'Your profile, period log, saved places, coins and medals.',
      },
      shared: {
        title: 'What you share',
        body: 'Every request with its route or photo, the wish list, cards, events and coupons, and your partner’s period log if it is shared with you.',
      },
      safety: {
        title: 'Keep it safe',
        body: 'The file has no password. Kissmile deletes its own copy the next time it starts.',
      },
    },
    formerCouple: 'The file also holds an earlier pairing’s history. Available until: {{when}}',
    unsent_one: 'One change has not been sent yet. The file holds only what has been sent.',
    unsent_other:
      '{{count, number}} changes have not been sent yet. The file holds only what has been sent.',
    start: 'Create my file',
    preparing: 'Gathering your data…',
    progress: '{{size}} so far…',
    ready: 'Your file is ready ({{size}}).',
    share: 'Save or share it',
    failed: 'The file could not be completed. Check your connection and free space, and try again.',
    shareFailed: 'That file can no longer be shared. Create a new one.',
    first: 'Export my data first',
  },
  unpair: {
    title: 'End your pairing',
    intro: 'It takes effect at once, for both of you.',
    facts: {
      cancelled: {
        title: 'What is open stops',
        body: 'Open requests and drift bottles on their way are cancelled. Coins for owed coupons are returned.',
      },
      shared: {
        title: '30 days to export',
        body: 'Your shared history leaves the app. You can each export it for 30 days, and then it is deleted.',
      },
      own: {
        title: 'What is yours stays',
        body: 'Your coins, medals, saved places and period log stay in your export, and return when you pair again. {{name}} can no longer see that log.',
      },
    },
    action: 'Unpair from {{name}}',
    confirmTitle: 'Unpair now?',
    confirmBody: 'This cannot be undone. If you pair again, you start with an empty history.',
    confirm: 'Yes, unpair',
    keep: 'Stay paired',
  },
  deleteAccount: {
    title: 'This cannot be undone',
    intro: 'Your account is deleted at once, with no way to restore it.',
    facts: {
      own: {
        title: 'What is yours is deleted',
        body: 'Your profile, sign-in, period log, saved places, coins and medals.',
      },
      created: {
        title: 'So is what you added',
        body: 'Your requests, photos, wishes, cards, events and coupons, and the routes you drove, also in earlier pairings.',
      },
      partner: {
        title: 'Any pairing ends',
        body: 'A partner keeps their own log and coins, and has 30 days to export what they added.',
      },
    },
    word: 'DELETE',
    wordLabel: 'Type {{word}} to confirm',
    wordMissing: 'Type the word {{word}} first.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirm: 'Delete it for good',
    keep: 'Keep my account',
    deleted: 'Your account has been deleted.',
  },
};
