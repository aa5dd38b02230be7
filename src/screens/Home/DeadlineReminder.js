import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { findNextDeadline, isDeadlineNear } from '../../../domain/deadlines';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useDeadlineText } from '../../hooks/useDeadlineText';
import { useFormat } from '../../hooks/useFormat';

export function DeadlineReminder({ accidents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const deadline = findNextDeadline(accidents);
  const title = useDeadlineText(deadline);
  if (!deadline || !isDeadlineNear(deadline)) return null;

  const { type, dueDate, accidentId } = deadline;
  return (
    <Touchable onPress={() => navigation.navigate('Deadlines', { accidentId })}>
      <Notice
        tone="warning"
        icon={CalendarClock}
        title={title}
        text={t(`claim.deadlines.${type}.reminder`, { date: formatDate(dueDate, 'monthDay') })}
      />
    </Touchable>
  );
}
