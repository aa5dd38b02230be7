import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../styles/theme';

export function Divider() {
  return <View style={styles.divider} />;
}

/** Puts a Divider between its children. */
export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: sizes.border, backgroundColor: colors.divider },
});
