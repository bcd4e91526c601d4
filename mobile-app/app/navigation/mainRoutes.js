import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { CalendarScreen } from '../../features/calendar/index.js';
import { MailboxScreen } from '../../features/cards/index.js';
import { CouponsScreen } from '../../features/coupons/index.js';
import { PeriodScreen } from '../../features/cycles/index.js';
import { HomeScreen } from '../../features/home/index.js';
import { ActivityScreen } from '../../features/notifications/index.js';
import { RecapScreen } from '../../features/recap/index.js';
import { AchievementsScreen } from '../../features/rewards/index.js';
import { SettingsScreen } from '../../features/settings/index.js';
import { HistoryScreen } from '../../features/tasks/index.js';
import { ThemeScreen } from '../../features/theme/index.js';
import { WishListScreen } from '../../features/wish-list/index.js';

/** The screens that the drawer lists and that the floating bar floats over. */
export const MAIN_ROUTES = {
  Home: { component: HomeScreen, icon: House, group: 'together' },
  WishList: { component: WishListScreen, icon: ListChecks, group: 'together' },
  Mailbox: { component: MailboxScreen, icon: Mail, group: 'together' },
  Calendar: { component: CalendarScreen, icon: CalendarDays, group: 'together' },
  Period: { component: PeriodScreen, icon: Droplet, group: 'together' },
  Coupons: { component: CouponsScreen, icon: Ticket, group: 'together' },
  Recap: { component: RecapScreen, icon: Sparkles, group: 'together' },
  History: { component: HistoryScreen, icon: History, group: 'together' },
  Theme: { component: ThemeScreen, icon: Palette, group: 'together' },
  Activity: { component: ActivityScreen, icon: Bell, group: 'you' },
  Achievements: { component: AchievementsScreen, icon: Trophy, group: 'you' },
  Settings: { component: SettingsScreen, icon: Settings, group: 'you' },
};
