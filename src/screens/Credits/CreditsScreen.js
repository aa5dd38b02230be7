import Calculator from 'lucide-react-native/icons/calculator';
import Hospital from 'lucide-react-native/icons/hospital';
import MapIcon from 'lucide-react-native/icons/map';
import Type from 'lucide-react-native/icons/type';
import { TopicsScreen } from '../../components/TopicsScreen';

const TOPIC_ICONS = { rates: Calculator, regions: MapIcon, hospitals: Hospital, design: Type };

export function CreditsScreen() {
  return (
    <TopicsScreen
      titleKey="settings.credits"
      topicsKey="settings.creditTopics"
      icons={TOPIC_ICONS}
    />
  );
}
