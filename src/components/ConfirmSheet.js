import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

/** Asks before something destructive. `mutation` supplies the busy state and the error. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDisabled,
  mutation,
  onConfirm,
  onClose,
  ...props
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isDisabled={isDisabled}
        isBusy={mutation.isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        isCompact
        onPress={onClose}
      />
    </>
  );
  return <BottomSheet tone="danger" footer={footer} onClose={onClose} {...props} />;
}
