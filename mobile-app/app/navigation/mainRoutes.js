import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { HomeScreen } from '../../features/home/index.js';
import { ActivityScreen } from '../../features/notifications/index.js';
import { ProfileScreen } from '../../features/profile/index.js';
import { HistoryScreen } from '../../features/tasks/index.js';

/** The screens that the drawer lists and that the floating bar floats over. */
export const MAIN_ROUTES = {
  Home: { component: HomeScreen, icon: House, group: 'together' },
  History: { component: HistoryScreen, icon: History, group: 'together' },
  Activity: { component: ActivityScreen, icon: Bell, group: 'together' },
  Profile: { component: ProfileScreen, icon: UserRound, group: 'you' },
};
