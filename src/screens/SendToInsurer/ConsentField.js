import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHARE_LIFETIME_DAYS } from '../../../domain/limits';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/form/Field';
import { useFieldScroll } from '../../components/ScrollArea';
import { spacing } from '../../styles/theme';

/** Scrolls into view each time that `rejectedSubmitCount`, the submits without consent, grows. */
export function ConsentField({ isChecked, onChange, rejectedSubmitCount }) {
  const { t } = useTranslation();
  const fieldScroll = useFieldScroll();
  const containerRef = useRef(null);

  useEffect(() => {
    if (rejectedSubmitCount > 0) fieldScroll.scrollToField(containerRef);
  }, [rejectedSubmitCount, fieldScroll]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <Checkbox
        label={t('share.consent')}
        description={t('share.consentDescription', { dayCount: SHARE_LIFETIME_DAYS })}
        isChecked={isChecked}
        onChange={onChange}
      />
      {rejectedSubmitCount > 0 && !isChecked && <FieldError text={t('share.consentRequired')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
