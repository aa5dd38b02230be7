import { useTranslation } from 'react-i18next';
import { ProgressSteps } from '../ProgressSteps';

const STEP_STATUSES = ['pending', 'accepted', 'scheduled', 'completed'];

/** Renders nothing for a declined or cancelled request, which has left these steps. */
export function RequestProgress({ status }) {
  const { t } = useTranslation();
  if (!STEP_STATUSES.includes(status)) return null;
  return (
    <ProgressSteps
      labels={STEP_STATUSES.map((step) => t(`requests.steps.${step}`))}
      currentIndex={status === 'completed' ? STEP_STATUSES.length : STEP_STATUSES.indexOf(status)}
    />
  );
}
