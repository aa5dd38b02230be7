import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { Checkbox } from '../Checkbox';
import { useFieldScroll } from '../ScrollArea';
import { FieldError } from './Field';

/**
 * A required Checkbox, placed after the content that it covers. It scrolls into view and shows
 * `requiredText` each time that `rejectedSubmitCount`, the submits without it, grows.
 */
export function AgreementField({ rejectedSubmitCount, requiredText, ...props }) {
  const fieldScroll = useFieldScroll();
  const containerRef = useRef(null);

  useEffect(() => {
    if (rejectedSubmitCount > 0) fieldScroll.scrollToField(containerRef);
  }, [rejectedSubmitCount, fieldScroll]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <Checkbox {...props} />
      {rejectedSubmitCount > 0 && !props.isChecked && <FieldError text={requiredText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
