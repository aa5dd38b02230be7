import CarFront from 'lucide-react-native/icons/car-front';
import Hospital from 'lucide-react-native/icons/hospital';
import Scale from 'lucide-react-native/icons/scale';
import Wrench from 'lucide-react-native/icons/wrench';

/** IconTile props for each request type. */
export const TYPE_APPEARANCES = {
  hospitalBooking: { icon: Hospital, tone: 'success' },
  repair: { icon: Wrench, tone: 'warning' },
  rental: { icon: CarFront, tone: 'warning' },
  adjuster: { icon: Scale, tone: 'info' },
};
