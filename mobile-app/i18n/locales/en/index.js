import { accountMessages } from './account.js';
import { calendarMessages } from './calendar.js';
import { cardMessages } from './cards.js';
import { cycleMessages } from './cycles.js';
import { generalMessages } from './general.js';
import { notificationMessages } from './notifications.js';
import { privacyMessages } from './privacy.js';
import { rewardMessages } from './rewards.js';
import { settingsMessages } from './settings.js';
import { shoppingMessages } from './shopping.js';
import { taskMessages } from './tasks.js';

export const en = {
  ...accountMessages,
  ...calendarMessages,
  ...cardMessages,
  ...cycleMessages,
  ...generalMessages,
  ...notificationMessages,
  ...privacyMessages,
  ...rewardMessages,
  ...settingsMessages,
  ...shoppingMessages,
  ...taskMessages,
};
