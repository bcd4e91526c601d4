import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import Wine from 'lucide-react-native/icons/wine';

export const EVENT_TYPE_STYLES = {
  date: { icon: Wine, tone: 'violet' },
  anniversary: { icon: Heart, tone: 'danger' },
  reminder: { icon: AlarmClock, tone: 'teal' },
  birthday: { icon: Cake, tone: 'warning' },
};
