import { accountMessages } from './account.js';
import { calendarMessages } from './calendar.js';
import { cardMessages } from './cards.js';
import { generalMessages } from './general.js';
import { notificationMessages } from './notifications.js';
import { rewardMessages } from './rewards.js';
import { shoppingMessages } from './shopping.js';
import { taskMessages } from './tasks.js';

export const en = {
  ...accountMessages,
  ...calendarMessages,
  ...cardMessages,
  ...generalMessages,
  ...notificationMessages,
  ...rewardMessages,
  ...shoppingMessages,
  ...taskMessages,
};
