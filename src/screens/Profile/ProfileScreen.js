import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatPhone } from '../../../domain/contact';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../domain/limits';
import { profileSchema } from '../../../domain/user';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Footnote } from '../../components/Footnote';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useToast } from '../../hooks/useToast';
import { useUpdateUserMutation, useUser } from '../../hooks/useUser';

// An emptied field removes the stored value.
const nullableTextSchema = z.string().transform((text) => text.trim() || null);
const schema = z.object({
  name: nullableTextSchema.pipe(profileSchema.shape.name),
  contactPhone: nullableTextSchema.pipe(profileSchema.shape.contactPhone),
});

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name, contactPhone } = useUser();
  const updateUser = useUpdateUserMutation();
  const savedValues = useMemo(
    () => ({ name: name ?? '', contactPhone: contactPhone ? formatPhone(contactPhone) : '' }),
    [name, contactPhone],
  );
  const draft = useFormDraft({ draftKey: 'profileDraft', schema, savedValues });
  const { control, handleSubmit } = draft.form;

  const saveProfile = handleSubmit((profile) => {
    updateUser.mutate(profile, {
      onSuccess() {
        draft.deleteDraft();
        showToast(t('common.saved'));
        navigation.goBack();
      },
    });
  });

  return (
    <Screen header={<ScreenHeader title={t('settings.profile')} />}>
      <ScrollBody>
        <DraftNotice draft={draft} />
        <FormCard>
          <TextField
            control={control}
            name="name"
            label={t('settings.name')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
          />
          <TextField
            control={control}
            name="contactPhone"
            label={t('settings.contactPhone')}
            placeholder="010-0000-0000"
            maxLength={MAX_PHONE_LENGTH}
            inputMode="tel"
            autoComplete="tel"
          />
        </FormCard>
        <Footnote icon={Lock}>{t('settings.profileNote')}</Footnote>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={updateUser.error} />
        <Button label={t('common.save')} isBusy={updateUser.isPending} onPress={saveProfile} />
      </Footer>
    </Screen>
  );
}
