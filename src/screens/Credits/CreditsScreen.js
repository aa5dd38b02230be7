import Calculator from 'lucide-react-native/icons/calculator';
import Hospital from 'lucide-react-native/icons/hospital';
import MapIcon from 'lucide-react-native/icons/map';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { TopicCard } from '../../components/TopicCard';

const TOPIC_ICONS = { rates: Calculator, regions: MapIcon, hospitals: Hospital, design: Type };

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.credits')} />} hasOfflineBanner={false}>
      <ScrollBody>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <TopicCard
            key={topic}
            icon={icon}
            {...t(`settings.creditTopics.${topic}`, { returnObjects: true })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
