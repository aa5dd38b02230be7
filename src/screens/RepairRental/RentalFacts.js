import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';

/** The cash alternative matters most to a user who is not renting, so it always shows. */
export function RentalFacts({ isRenting, faultPct }) {
  const { t } = useTranslation();
  const facts = [
    t('vehicle.facts.duration'),
    t('vehicle.facts.start'),
    faultPct > 0 ? t('vehicle.facts.ownFault', { faultPct }) : t('vehicle.facts.fault'),
  ];
  return (
    <>
      <Notice
        tone="warning"
        icon={HandCoins}
        title={t('vehicle.cashTitle')}
        text={t('vehicle.cashText')}
      />
      {isRenting && (
        <Card>
          <AppText role="heading" variant="bodyStrong">
            {t('vehicle.factsTitle')}
          </AppText>
          <BulletList items={facts} />
        </Card>
      )}
    </>
  );
}
