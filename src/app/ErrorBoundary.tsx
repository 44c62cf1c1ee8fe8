import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from '../ui/components/QueryView';
import { Screen } from '../ui/components/Screen';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message="The app hit a problem. Your pairs and trades are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
