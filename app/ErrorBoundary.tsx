import { Component, type ReactNode } from "react";

import RecoveryScreen from "./common/RecoveryScreen";

type ErrorBoundaryProps = { children: ReactNode; onError: (error: unknown) => unknown };
type ErrorBoundaryState = { hasError: boolean };

export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
