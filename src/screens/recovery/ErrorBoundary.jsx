import { Component } from 'react';
import Recovery from './Recovery';

/** Shows Recovery after a render error; retrying mounts the children anew. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <Recovery
        reason="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
