import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { spacing } from '../styles/theme';

// Leaves the top edge of a field's card in view.
const FIELD_TOP_MARGIN = spacing.xxxl + spacing.xs;

const FieldScrollContext = createContext(null);

/** Returns `{ scrollToField(fieldRef), setFocusedField(fieldRef) }`, or null outside a ScrollArea. */
export function useFieldScroll() {
  return useContext(FieldScrollContext);
}

/** A ScrollView that brings an invalid field, or the one above the keyboard, into view. */
export function ScrollArea({ children, ...props }) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const focusedFieldRef = useRef(null);

  const fieldScroll = useMemo(
    () => ({
      scrollToField(fieldRef) {
        fieldRef?.current?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) => {
          scrollRef.current?.scrollTo({
            y: Math.max(y - FIELD_TOP_MARGIN, 0),
            animated: !isMotionReduced,
          });
        });
      },
      setFocusedField(fieldRef) {
        focusedFieldRef.current = fieldRef;
      },
    }),
    [isMotionReduced],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      fieldScroll.scrollToField(focusedFieldRef.current),
    );
    return () => subscription.remove();
  }, [fieldScroll]);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...props}>
      <FieldScrollContext value={fieldScroll}>{children}</FieldScrollContext>
    </ScrollView>
  );
}
