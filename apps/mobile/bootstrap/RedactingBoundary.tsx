import { Component, type ReactNode } from 'react';

import { redactError } from '@/lib/redactError';

interface BoundaryState {
  error?: Error;
}

/**
 * Throws a render error again in redacted form. React passes one that no boundary handles straight to a native crash,
 * without the global handler in which the crash reporter redacts.
 */
export class RedactingBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = {};

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { error: redactError(error) };
  }

  override render(): ReactNode {
    if (this.state.error) throw this.state.error;
    return this.props.children;
  }
}
