import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';

export const CATEGORY_STYLES = {
  drinks: { icon: CupSoda, tone: 'info' },
  snacks: { icon: Cookie, tone: 'warning' },
  meals: { icon: Soup, tone: 'orange' },
  groceries: { icon: Carrot, tone: 'success' },
  toiletries: { icon: SoapDispenserDroplet, tone: 'violet' },
  medicine: { icon: Pill, tone: 'danger' },
  household: { icon: SprayCan, tone: 'teal' },
  other: { icon: Package, tone: 'neutral' },
};
