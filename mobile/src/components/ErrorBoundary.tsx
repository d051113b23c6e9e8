import { QueryClientContext } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovery drops the cached responses, in case one of them caused the error. Records stay. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <QueryClientContext.Consumer>
        {(queryClient) => (
          <RecoveryScreen
            cause="crash"
            onRetry={() => {
              queryClient?.clear();
              this.setState({ hasError: false });
            }}
          />
        )}
      </QueryClientContext.Consumer>
    );
  }
}
