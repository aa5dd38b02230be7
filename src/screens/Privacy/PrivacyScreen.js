import ChartColumn from 'lucide-react-native/icons/chart-column';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { TopicCard } from '../../components/TopicCard';

const TOPIC_ICONS = {
  stored: Database,
  access: Eye,
  samples: ChartColumn,
  location: MapPin,
  deletion: Trash2,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />} hasOfflineBanner={false}>
      <ScrollBody>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <TopicCard
            key={topic}
            icon={icon}
            {...t(`privacy.topics.${topic}`, { returnObjects: true })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
