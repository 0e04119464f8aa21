import { Component, type ReactNode } from 'react';

interface GlErrorBoundaryState {
  hasFailed: boolean;
}

/** Renders nothing once creating a GL context or renderer has thrown, which leaves the SVG body. */
export class GlErrorBoundary extends Component<{ children: ReactNode }, GlErrorBoundaryState> {
  override state: GlErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): GlErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
