import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { areEstimatesEqual } from '../../../domain/estimateComparison';
import { getShareStatus } from '../../../domain/settlementRequest';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { Footer } from '../../components/Footer';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { LinkCard } from './LinkCard';
import { getLinkState, LINK_STATE_STYLES } from './linkState';
import { RequestPreview } from './RequestPreview';
import { useShareSheet } from './useShareSheet';

function OutdatedNotice({ sharedTotal, currentTotal, onReplace }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const text =
    currentTotal === undefined || currentTotal === sharedTotal
      ? t('share.outdatedDetailsText')
      : t('share.outdatedTotalText', {
          sharedTotal: formatWon(sharedTotal),
          currentTotal: formatWon(currentTotal),
        });
  return (
    <Notice
      tone="warning"
      title={t('share.outdatedTitle')}
      text={text}
      actionLabel={t('share.reviewNewEstimate')}
      onAction={onReplace}
    />
  );
}

function EarlierLinkRow({ share }) {
  const { t } = useTranslation();
  const { formatDate, formatWon } = useFormat();
  const state = getLinkState(share);
  const lines = [
    formatWon(share.snapshot.estimate.total),
    t('share.createdOn', { date: formatDate(share.createdAt, 'dateTime') }),
    share.viewedAt && t('share.viewedOn', { date: formatDate(share.viewedAt, 'dateTime') }),
  ];
  return (
    <ListRow
      icon={LINK_STATE_STYLES[state].icon}
      tone="neutral"
      title={t(`share.states.${state}.title`)}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

/** The newest link with its frozen contents, and the earlier links. `currentEstimate` may be null. */
export function ShareStatus({ shares: [share, ...earlierShares], currentEstimate, onReplace }) {
  const { t } = useTranslation();
  const openShareSheet = useShareSheet();
  const isActive = getShareStatus(share) === 'active';
  const sharedEstimate = share.snapshot.estimate;

  return (
    <>
      <ScrollBody isRefreshable>
        {isActive && !areEstimatesEqual(sharedEstimate, currentEstimate) && (
          <OutdatedNotice
            sharedTotal={sharedEstimate.total}
            currentTotal={currentEstimate?.total}
            onReplace={onReplace}
          />
        )}
        <LinkCard share={share} onReplace={onReplace} />
        <Section title={isActive ? t('share.activeContents') : t('share.inactiveContents')}>
          <RequestPreview {...share} />
        </Section>
        {earlierShares.length > 0 && (
          <Section title={t('share.earlierLinks')}>
            <Card isList>
              <DividedList>
                {earlierShares.map((earlierShare) => (
                  <EarlierLinkRow key={earlierShare.id} share={earlierShare} />
                ))}
              </DividedList>
            </Card>
          </Section>
        )}
      </ScrollBody>
      <Footer>
        {isActive ? (
          <Button
            label={t('share.shareAgain')}
            icon={Share2}
            onPress={() => openShareSheet(share)}
          />
        ) : (
          <Button label={t('share.createNewLink')} onPress={onReplace} />
        )}
      </Footer>
    </>
  );
}
