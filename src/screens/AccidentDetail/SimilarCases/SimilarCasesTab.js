import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollBody } from '../../../components/ScrollBody';
import { useEstimate } from '../../../hooks/useEstimate';
import { useSimilarCasesQuery } from '../../../hooks/useSimilarCases';
import { ComparisonResult } from './ComparisonResult';
import { WhatIfCard } from './WhatIfCard';

function Comparison({ accident }) {
  const { grade, hospitalDays, outpatientVisits } = accident.injury;
  const total = useEstimate(accident)?.total;
  const [whatIf, setWhatIf] = useState(null);
  const [isWhatIfExpanded, setIsWhatIfExpanded] = useState(false);

  const criteria = { grade, days: hospitalDays, visits: outpatientVisits, total, ...whatIf };
  const isWhatIf = criteria.grade !== grade || criteria.days !== hospitalDays;
  const query = useSimilarCasesQuery({ accidentId: accident.id, criteria, isWhatIf });

  return (
    <ScrollBody isRefreshable>
      <WhatIfCard
        criteria={criteria}
        isWhatIf={isWhatIf}
        isExpanded={isWhatIfExpanded}
        onToggle={() => setIsWhatIfExpanded(!isWhatIfExpanded)}
        onChange={setWhatIf}
        onReset={() => setWhatIf(null)}
      />
      <ComparisonResult
        query={query}
        accidentId={accident.id}
        criteria={criteria}
        onOpenWhatIf={isWhatIfExpanded ? undefined : () => setIsWhatIfExpanded(true)}
      />
    </ScrollBody>
  );
}

export function SimilarCasesTab({ accident, onSelectTab }) {
  const { t } = useTranslation();
  if (accident.injury?.grade) return <Comparison accident={accident} />;

  return (
    <ScrollBody>
      <EmptyState
        icon={Stethoscope}
        title={t('errors.GRADE_REQUIRED')}
        text={t('cases.noGradeText')}
      >
        <Button label={t('cases.enterInjury')} onPress={() => onSelectTab('injury')} />
      </EmptyState>
    </ScrollBody>
  );
}
