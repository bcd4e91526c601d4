import { ChangeAddressScreen } from '../../features/auth/index.js';
import { EventFormScreen, EventScreen } from '../../features/calendar/index.js';
import { CardFormScreen, CardScreen } from '../../features/cards/index.js';
import { SavedPlacesScreen } from '../../features/places/index.js';
import {
  DeleteAccountScreen,
  ExportScreen,
  PrivacyScreen,
  UnpairScreen,
} from '../../features/privacy/index.js';
import { ProfileScreen } from '../../features/profile/index.js';
import { NotificationSettingsScreen, PermissionsScreen } from '../../features/settings/index.js';
import { PickupFormScreen, ShoppingFormScreen, TaskScreen } from '../../features/tasks/index.js';

export const COUPLE_DETAIL_SCREENS = {
  Task: TaskScreen,
  PickupForm: PickupFormScreen,
  ShoppingForm: ShoppingFormScreen,
  Card: CardScreen,
  CardForm: CardFormScreen,
  Event: EventScreen,
  EventForm: EventFormScreen,
  Unpair: UnpairScreen,
};

/** These are reachable before pairing too. */
export const SETTINGS_DETAIL_SCREENS = {
  Profile: ProfileScreen,
  ChangeAddress: ChangeAddressScreen,
  NotificationSettings: NotificationSettingsScreen,
  SavedPlaces: SavedPlacesScreen,
  Permissions: PermissionsScreen,
  Privacy: PrivacyScreen,
  Export: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
};
