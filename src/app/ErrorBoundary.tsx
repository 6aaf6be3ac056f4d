import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

/** Replaces a screen that failed to render. Its button remounts the children, which start at Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          isError
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your saved PDFs and drafts are safe."
          action={{ label: 'Back to Sheaf', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
