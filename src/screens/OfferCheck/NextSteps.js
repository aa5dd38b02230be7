import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function NextSteps({ accidentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('offerCheck.nextTitle')}>
      <Card isList>
        <DividedList>
          <ListRow
            icon={ChartColumn}
            title={t('estimate.compare')}
            onPress={() => navigation.popTo('AccidentDetail', { accidentId, tab: 'cases' })}
          />
          <ListRow
            icon={Send}
            title={t('estimate.send')}
            onPress={() => navigation.navigate('SendToInsurer', { accidentId })}
          />
          <ListRow
            icon={Scale}
            title={t('estimate.askAdjuster')}
            onPress={() => navigation.navigate('Adjuster', { accidentId })}
          />
        </DividedList>
      </Card>
    </Section>
  );
}
