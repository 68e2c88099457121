import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { spacing } from '@/components/theme';

interface ScreenErrorBoundaryProps {
  /** Export and Settings have no tabs, and their Back button is part of the screen that failed. */
  onGoBack?: () => void;
  children: ReactNode;
}

/** Confines a render error to its screen, so that the header can still save the sound. React logs the error. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { onGoBack, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        message="Your sound and your library are unchanged."
        testID="screen-error"
      >
        <View style={styles.actions}>
          {onGoBack && <Button label="Go back" testID="screen-error-back" onPress={onGoBack} />}
          <Button label="Try again" variant="primary" onPress={() => this.setState({ hasFailed: false })} />
        </View>
      </EmptyState>
    );
  }
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
