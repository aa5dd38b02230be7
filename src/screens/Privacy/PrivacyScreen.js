import ChartColumn from 'lucide-react-native/icons/chart-column';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { TopicsScreen } from '../../components/TopicsScreen';

const TOPIC_ICONS = {
  stored: Database,
  access: Eye,
  samples: ChartColumn,
  location: MapPin,
  deletion: Trash2,
};

export function PrivacyScreen() {
  return <TopicsScreen titleKey="privacy.title" topicsKey="privacy.topics" icons={TOPIC_ICONS} />;
}
