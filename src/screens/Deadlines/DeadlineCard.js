import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileStack from 'lucide-react-native/icons/file-stack';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { isDeadlineNear } from '../../../domain/deadlines';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardTitle } from '../../components/CardTitle';
import { ChipRow } from '../../components/Chip';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useFormat } from '../../hooks/useFormat';

const ICONS = { medicalCertificate: FileText, treatmentRecords: FileStack, claimExpiry: Hourglass };

function getTone(deadline) {
  if (deadline.daysLeft < 0) return 'neutral';
  return isDeadlineNear(deadline) ? 'warning' : 'info';
}

function getStatusKey(daysLeft) {
  if (daysLeft < 0) return 'claim.passed';
  return daysLeft === 0 ? 'claim.dueToday' : 'claim.daysLeft';
}

export function DeadlineCard({ deadline }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { addCalendarEvent } = useDeviceActions();
  const { type, dueDate, daysLeft } = deadline;
  const tone = getTone(deadline);
  const title = t(`claim.deadlines.${type}.title`);
  const instruction = t(`claim.deadlines.${type}.instruction`);

  return (
    <Card>
      <CardTitle icon={ICONS[type]} tone={tone} title={title} />
      <ChipRow>
        <AppText variant="subtitle">{formatDate(dueDate)}</AppText>
        <Badge tone={tone} label={t(getStatusKey(daysLeft), { count: daysLeft })} />
      </ChipRow>
      <AppText variant="secondary">{instruction}</AppText>
      {daysLeft >= 0 && (
        <Button
          label={t('common.addToCalendar')}
          icon={CalendarPlus}
          variant="secondary"
          isCompact
          onPress={() =>
            addCalendarEvent({ title, startAt: dueDate, isAllDay: true, notes: instruction })
          }
        />
      )}
    </Card>
  );
}
