import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createEnumSchema, createTextSchema } from '../../../domain/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { CONTACT_TIMES } from '../../../domain/sharedFields';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';
import { SearchAreaButton } from '../../components/location/SearchAreaButton';
import { Notice } from '../../components/Notice';
import { AccidentField } from '../../components/requests/AccidentField';
import { ContactFields } from '../../components/requests/ContactFields';
import { RequestFormScreen } from '../../components/requests/RequestFormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { usePartnersQuery } from '../../hooks/usePartners';
import { useRequestFlow } from '../../hooks/useRequestFlow';
import { useSearchArea } from '../../hooks/useSearchArea';
import { AdjusterPicker } from './AdjusterPicker';

// The rest of the form is below the list, so a page is short.
const ADJUSTER_PAGE_SIZE = 3;
const DEFAULT_VALUES = { contactTime: 'anytime', note: '' };

const formSchema = z.object({
  contactTime: createEnumSchema(CONTACT_TIMES),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export function AdjusterScreen({ route }) {
  const { t } = useTranslation();
  const searchArea = useSearchArea();
  const { area } = searchArea;
  const adjustersQuery = usePartnersQuery({ type: 'adjuster', area, pageSize: ADJUSTER_PAGE_SIZE });
  const [selectedId, setSelectedId] = useState(null);
  // An adjuster who leaves the list, as after a change of area, is no longer selected.
  const selectedAdjuster = adjustersQuery.data?.find(({ id }) => id === selectedId) ?? null;

  const flow = useRequestFlow({
    draftKey: 'adjusterDraft',
    schema: formSchema,
    defaultValues: DEFAULT_VALUES,
    accidentId: route.params?.accidentId,
    buildRequest: ({ contactTime, note }) => ({
      types: ['adjuster'],
      partner: selectedAdjuster,
      // Staff need the region only to assign an adjuster. A position never becomes a region.
      details: { contactTime, note, region: selectedAdjuster ? null : area?.region },
    }),
  });
  const { control } = flow.form;

  const header = (
    <ScreenHeader title={t('adjuster.title')}>
      {!flow.isSent && <SearchAreaButton searchArea={searchArea} />}
    </ScreenHeader>
  );

  return (
    <RequestFormScreen flow={flow} header={header}>
      <DraftNotice draft={flow.draft} />
      <Notice
        tone="success"
        icon={Scale}
        title={t('adjuster.freeTitle')}
        text={t('adjuster.freeText')}
      />
      <AdjusterPicker
        searchArea={searchArea}
        query={adjustersQuery}
        selectedAdjuster={selectedAdjuster}
        onSelect={setSelectedId}
      />
      <Section title={t('adjuster.consultation')}>
        <FormCard>
          <ChoiceField
            control={control}
            name="contactTime"
            label={t('adjuster.contactTime')}
            options={CONTACT_TIMES.map((value) => ({
              value,
              label: t(`requests.contactTimes.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="note"
            label={t('requests.fields.note')}
            placeholder={t('adjuster.notePlaceholder')}
            maxLength={MAX_NOTE_LENGTH}
            isOptional
            multiline
          />
        </FormCard>
        <FormCard>
          <AccidentField control={control} />
          <ContactFields control={control} />
        </FormCard>
      </Section>
    </RequestFormScreen>
  );
}
