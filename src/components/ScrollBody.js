import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshMutation } from '../hooks/useConnection';
import { colors, spacing } from '../styles/theme';
import { ScrollArea } from './ScrollArea';

function useBodyProps(isRefreshable) {
  const refresh = useRefreshMutation();
  // Not `refresh.isPending`, which follows a tick later: the native spinner would stop and restart.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const insets = useSafeAreaInsets();
  // The tab bar already covers the home indicator.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  function startRefresh() {
    setIsRefreshing(true);
    refresh.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return {
    style: styles.body,
    contentContainerStyle: [styles.content, { paddingBottom: spacing.xxl + bottomInset }],
    refreshControl: isRefreshable ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ) : undefined,
  };
}

/** A screen's scrolling content. With `isRefreshable`, pulling down syncs and refetches. */
export function ScrollBody({ isRefreshable = false, ...props }) {
  return <ScrollArea {...useBodyProps(isRefreshable)} {...props} />;
}

/** ScrollBody as a virtualized list; it takes FlatList's props. */
export function ListBody({ isRefreshable = true, ...props }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...useBodyProps(isRefreshable)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
