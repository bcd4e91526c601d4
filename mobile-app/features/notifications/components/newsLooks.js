import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';

export const NEWS_LOOKS = {
  pickup_requested: { icon: CarFront, tone: 'accent' },
  pickup_edited: { icon: Pencil, tone: 'warning' },
  pickup_accepted: { icon: Check, tone: 'info' },
  pickup_declined: { icon: Ban, tone: 'neutral' },
  pickup_started: { icon: Navigation, tone: 'info' },
  pickup_arrived: { icon: Flag, tone: 'success' },
  pickup_completed: { icon: CheckCheck, tone: 'success' },
  pickup_cancelled: { icon: Ban, tone: 'neutral' },
  outside: { icon: Hand, tone: 'accent' },
  running_late: { icon: Clock, tone: 'warning' },
  thinking_of_you: { icon: Heart, tone: 'accent' },
};
