import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCIDENT_ROLES } from '../../../domain/accident';
import {
  MAX_ACCIDENTS_PER_ACCOUNT,
  MAX_CLAIM_NO_LENGTH,
  MAX_DESCRIPTION_LENGTH,
} from '../../../domain/limits';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Footnote } from '../../components/Footnote';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccidents } from '../../hooks/useAccidents';
import { AccidentDateField } from './AccidentDateField';
import { DeleteAccidentSheet } from './DeleteAccidentSheet';
import { FaultField } from './FaultField';
import { InsurerField } from './InsurerField';
import { useAccidentForm } from './useAccidentForm';

export function AccidentForm({ accident, onSave }) {
  const { t } = useTranslation();
  const draft = useAccidentForm(accident);
  const { control, handleSubmit } = draft.form;
  const isAtLimit = useAccidents().length >= MAX_ACCIDENTS_PER_ACCOUNT && !accident;
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // The screen stays pressable while it animates away, and a second press would add a second accident.
  const isSavedRef = useRef(false);

  function saveAccident(fields) {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    onSave(fields);
    draft.deleteDraft();
  }

  return (
    <>
      <ScrollBody>
        {isAtLimit && <Notice tone="warning" text={t('errors.ACCIDENT_LIMIT_REACHED')} />}
        <DraftNotice draft={draft} />
        <FormCard>
          <AccidentDateField control={control} />
          <ChoiceField
            control={control}
            name="role"
            label={t('accident.role')}
            options={ACCIDENT_ROLES.map((value) => ({
              value,
              label: t(`accident.roles.${value}`),
            }))}
          />
          <FaultField control={control} />
        </FormCard>
        <FormCard>
          <InsurerField control={control} />
          <TextField
            control={control}
            name="claimNo"
            label={t('accident.claimNo')}
            isOptional
            maxLength={MAX_CLAIM_NO_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="description"
            label={t('accident.description')}
            placeholder={t('accident.descriptionPlaceholder')}
            isOptional
            multiline
            maxLength={MAX_DESCRIPTION_LENGTH}
          />
        </FormCard>
        <Footnote icon={Lock}>{t('accident.privateNote')}</Footnote>
        {accident && (
          <Button
            label={t('accident.delete')}
            icon={Trash2}
            variant="dangerText"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button
          label={t('common.save')}
          isDisabled={isAtLimit}
          onPress={() => handleSubmit(saveAccident)()}
        />
      </Footer>
      {isDeleteSheetOpen && (
        <DeleteAccidentSheet accident={accident} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </>
  );
}
