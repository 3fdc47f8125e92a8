import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon="movie-off-outline"
        title="Something went wrong"
        message="Your videos and projects are safe. Try again to return to the library."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
