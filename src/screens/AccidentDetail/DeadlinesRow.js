import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { findNextDeadline } from '../../../domain/deadlines';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDeadlineText } from '../../hooks/useDeadlineText';

/** `beforeOpen` can return false to stay on the screen. */
export function DeadlinesRow({ accident, beforeOpen = () => true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextDeadlineText = useDeadlineText(findNextDeadline([accident]));
  return (
    <Card isList>
      <ListRow
        icon={CalendarClock}
        tone="warning"
        title={t('claim.deadlinesTitle')}
        subtitle={nextDeadlineText ?? t('claim.allPassed')}
        onPress={() =>
          beforeOpen() && navigation.navigate('Deadlines', { accidentId: accident.id })
        }
      />
    </Card>
  );
}
