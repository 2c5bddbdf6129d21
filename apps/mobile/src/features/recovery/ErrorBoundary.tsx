import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

type ErrorBoundaryState = { hasError: boolean };

/** Retrying mounts `children` again, so a navigator inside returns to its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
