import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';

import { resetToRoute } from '../../utils/navigation';
import { CrashScreen } from './CrashScreen';

function CrashedScreen() {
  const queryClient = useQueryClient();

  function restartApp() {
    // Cached data may be the cause, and is dropped if it can be fetched again.
    if (onlineManager.isOnline()) {
      queryClient.removeQueries({ type: 'inactive' });
    }
    resetToRoute('/');
  }

  return <CrashScreen onRestart={restartApp} />;
}

/** Confines a render error to its screen, so that navigation keeps working. */
export class ScreenErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? <CrashedScreen /> : this.props.children;
  }
}
