import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createEnumSchema, createTextSchema } from '../../../domain/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { DETAILS_SCHEMAS } from '../../../domain/sharedFields';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormCard } from '../../components/form/FormCard';
import { AccidentField } from '../../components/requests/AccidentField';
import { ContactFields } from '../../components/requests/ContactFields';
import { RequestFormScreen } from '../../components/requests/RequestFormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRequestFlow } from '../../hooks/useRequestFlow';
import { RentalFacts } from './RentalFacts';
import { VehicleFields } from './VehicleFields';

const REQUEST_TYPES_BY_SERVICE = {
  repair: ['repair'],
  rental: ['rental'],
  both: ['repair', 'rental'],
};
const SERVICES = Object.keys(REQUEST_TYPES_BY_SERVICE);

const formSchema = DETAILS_SCHEMAS.repair
  .pick({ vehicleModel: true, plateNumber: true, pickupArea: true })
  .extend({ service: createEnumSchema(SERVICES), damageNotes: createTextSchema(MAX_NOTE_LENGTH) })
  .strip();

const DEFAULT_VALUES = {
  service: 'repair',
  vehicleModel: '',
  plateNumber: '',
  pickupArea: '',
  damageNotes: '',
};

function buildRequest({ service, vehicleModel, plateNumber, pickupArea, damageNotes }) {
  return {
    types: REQUEST_TYPES_BY_SERVICE[service],
    details: { vehicleModel, plateNumber, pickupArea, damageNotes },
  };
}

export function RepairRentalScreen({ route }) {
  const { t } = useTranslation();
  const flow = useRequestFlow({
    draftKey: 'vehicleDraft',
    schema: formSchema,
    defaultValues: DEFAULT_VALUES,
    accidentId: route.params?.accidentId,
    buildRequest,
  });
  const { control } = flow.form;
  const service = useWatch({ control, name: 'service' });

  return (
    <RequestFormScreen flow={flow} header={<ScreenHeader title={t('vehicle.title')} />}>
      <DraftNotice draft={flow.draft} />
      <FormCard>
        <AccidentField control={control} />
        <ChoiceField
          control={control}
          name="service"
          label={t('vehicle.service')}
          options={SERVICES.map((value) => ({ value, label: t(`vehicle.services.${value}`) }))}
        />
      </FormCard>
      <RentalFacts isRenting={service !== 'repair'} faultPct={flow.accident?.faultPct} />
      <VehicleFields form={flow.form} />
      <FormCard>
        <ContactFields control={control} />
      </FormCard>
    </RequestFormScreen>
  );
}
