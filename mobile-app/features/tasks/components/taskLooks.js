import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

const KIND_ICONS = { pickup: CarFront, shopping: ShoppingBag };

/** A status without `icon` shows the icon of the task's kind. */
const STATUS_STYLES = {
  requested: { tone: 'accent' },
  accepted: { tone: 'info' },
  in_progress: { icon: Navigation, tone: 'info' },
  arrived: { icon: Flag, tone: 'success' },
  completed: { icon: Check, tone: 'success' },
  bought: { icon: Check, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
  declined: { icon: Ban, tone: 'neutral' },
};

export const PLACE_LOOKS = {
  pickup: { icon: MapPin, tone: 'accent' },
  destination: { icon: Flag, tone: 'success' },
};

/** `status` is the task's state, except that one cancelled by its helper is 'declined'. */
export function getStatusStyle(task) {
  const status =
    task.state === 'cancelled' && task.cancelledBy === task.helperId ? 'declined' : task.state;
  return { status, icon: KIND_ICONS[task.kind], ...STATUS_STYLES[status] };
}
