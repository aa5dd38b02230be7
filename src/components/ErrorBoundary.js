import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Catches a render error. Retrying mounts the children again, from their first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.primaryDark,
  },
});
