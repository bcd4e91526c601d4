import which from 'which';

export const BROWSER = { executablePath: process.env.CHROMIUM_PATH || which.sync('chromium') };

export const PAGE = {
  viewport: { width: 1440, height: 880 },
  locale: 'en-GB',
  timezoneId: 'Europe/Rome',
  // Each phone's own switch decides.
  colorScheme: null,
};
