import { Component, type ReactElement, type ReactNode } from 'react';
import { CrashScreen } from '../screens/auth/CrashScreen';

interface BoundaryProps {
  children: ReactNode;
}

interface BoundaryState {
  hasError: boolean;
}

/** Confines a render error to its route, so that the other tabs and emergency help still work. */
class ScreenErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export function renderScreenLayout({ children }: BoundaryProps): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
