import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

/** Confines a render error to its screen, so that the header can still save the sound. React logs the error. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped"
        message="Your sound and your library are unchanged."
        testID="screen-error"
      >
        <Button label="Try again" variant="primary" onPress={() => this.setState({ hasFailed: false })} />
      </EmptyState>
    );
  }
}
