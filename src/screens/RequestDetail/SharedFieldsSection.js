import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { SharedFieldRow } from '../../components/requests/SharedFieldRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';

export function SharedFieldsSection({ request: { sharedFields, details, consentAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Section title={t('requests.detail.sharedTitle')}>
      <Card isList>
        <DividedList>
          {sharedFields.map((field) => (
            <SharedFieldRow key={field} field={field} value={details[field]} />
          ))}
        </DividedList>
      </Card>
      <Footnote icon={ShieldCheck}>
        {t('requests.detail.sharedAt', { dateTime: formatDate(consentAt, 'dateTime') })}
      </Footnote>
    </Section>
  );
}
