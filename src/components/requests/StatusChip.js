import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

const STATUS_APPEARANCES = {
  pending: { icon: Clock, tone: 'warning' },
  accepted: { icon: CircleCheck, tone: 'info' },
  scheduled: { icon: CalendarCheck, tone: 'success' },
  completed: { icon: Check, tone: 'neutral' },
  declined: { icon: CircleX, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

export function StatusChip({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`requests.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
