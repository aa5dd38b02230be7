import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useRequestsQuery } from '../../hooks/useRequests';
import { isRetryable } from '../../services/requestSubmission';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Footer } from '../Footer';
import { Footnote } from '../Footnote';
import { ScrollBody } from '../ScrollBody';
import { FailureNotice } from './FailureNotice';
import { RequestProgress } from './RequestProgress';
import { RequestSummary } from './RequestSummary';

/** Follows the cached request, so that an answer shows while this screen is open. */
function SentRequestCard({ sentRequest }) {
  const { data: requests } = useRequestsQuery();
  const request = requests?.find(({ id }) => id === sentRequest.id) ?? sentRequest;
  return (
    <Card>
      <RequestSummary request={request} />
      <RequestProgress status={request.status} />
    </Card>
  );
}

/** Replaces the form of a useRequestFlow `flow` once at least one of its requests has been sent. */
export function SubmissionResult({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcomes, submission } = flow;
  const failedOutcomes = outcomes.filter(({ error }) => error);
  const sentRequests = outcomes.map(({ request }) => request).filter(Boolean);
  const isPartial = failedOutcomes.length > 0;
  const canRetry = outcomes.some(isRetryable);
  const title = t(isPartial ? 'requests.result.partialTitle' : 'requests.result.sentTitle');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollBody>
        <EmptyState
          icon={isPartial ? ListChecks : CircleCheck}
          tone={isPartial ? 'warning' : 'success'}
          title={title}
          text={!isPartial && t(`requests.nextSteps.${submission.types.join('_')}`)}
        />
        {failedOutcomes.map((outcome) => (
          <FailureNotice key={outcome.type} outcome={outcome} />
        ))}
        {sentRequests.map((request) => (
          <SentRequestCard key={request.id} sentRequest={request} />
        ))}
        <Footnote>{t('requests.result.footnote')}</Footnote>
      </ScrollBody>
      <Footer>
        {canRetry && (
          <Button
            label={t('common.retry')}
            isBusy={flow.isSending}
            onPress={flow.retrySubmission}
          />
        )}
        <Button
          label={t('requests.result.goToRequests')}
          variant={canRetry ? 'text' : 'primary'}
          isCompact={canRetry}
          onPress={() => navigation.popTo('Main', { screen: 'Requests' })}
        />
      </Footer>
    </>
  );
}
