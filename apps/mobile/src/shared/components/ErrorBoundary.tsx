import { Component, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useStrings } from '../i18n/use-strings';
import { useTheme } from '../theme/use-theme';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layout-styles';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const strings = useStrings();
  const { colors, isDark } = useTheme();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState sky="dusk" icon="error" title={strings.errors.crash} message={strings.errors.crashHint}>
        <Button label={strings.errors.restart} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

interface ErrorBoundaryProps {
  onError?: () => void;
  children: ReactNode;
}

/** A restart remounts the screens. The store lives above the boundary and keeps its data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
