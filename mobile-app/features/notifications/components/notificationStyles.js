import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';

export const NOTIFICATION_STYLES = {
  pickup_requested: { icon: CarFront, tone: 'accent' },
  pickup_edited: { icon: Pencil, tone: 'warning' },
  pickup_accepted: { icon: Check, tone: 'info' },
  pickup_declined: { icon: Ban, tone: 'neutral' },
  pickup_due: { icon: Clock, tone: 'warning' },
  pickup_started: { icon: Navigation, tone: 'info' },
  pickup_almost_there: { icon: MapPin, tone: 'accent' },
  pickup_arrived: { icon: Flag, tone: 'success' },
  pickup_completed: { icon: CheckCheck, tone: 'success' },
  pickup_cancelled: { icon: Ban, tone: 'neutral' },
  shopping_requested: { icon: ShoppingBag, tone: 'accent' },
  shopping_edited: { icon: Pencil, tone: 'warning' },
  shopping_accepted: { icon: Check, tone: 'info' },
  shopping_declined: { icon: Ban, tone: 'neutral' },
  shopping_bought: { icon: CheckCheck, tone: 'success' },
  shopping_cancelled: { icon: Ban, tone: 'neutral' },
  wish_done: { icon: ListChecks, tone: 'success' },
  card_thanks: { icon: Mail, tone: 'accent' },
  card_bottle: { icon: BottleWine, tone: 'teal' },
  card_holiday: { icon: Gift, tone: 'violet' },
  coupon_offered: { icon: Ticket, tone: 'accent' },
  coupon_redeemed: { icon: Ticket, tone: 'violet' },
  coupon_given: { icon: Ticket, tone: 'success' },
  coupon_cancelled: { icon: Ticket, tone: 'neutral' },
  event_created: { icon: CalendarPlus, tone: 'violet' },
  event_updated: { icon: CalendarDays, tone: 'warning' },
  event_skipped: { icon: CalendarX, tone: 'warning' },
  event_deleted: { icon: CalendarX, tone: 'neutral' },
  event_reminder: { icon: Bell, tone: 'teal' },
  cycle_reminder: { icon: Droplet, tone: 'danger' },
  heading_to_shop: { icon: Store, tone: 'accent' },
  outside: { icon: Hand, tone: 'accent' },
  running_late: { icon: Clock, tone: 'warning' },
  thinking_of_you: { icon: Heart, tone: 'accent' },
};
