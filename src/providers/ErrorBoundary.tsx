import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {RecoveryScreen} from '../screens/recovery/RecoveryScreen';

/** Restarting remounts the app, which reloads the outbox and the replica from storage. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
