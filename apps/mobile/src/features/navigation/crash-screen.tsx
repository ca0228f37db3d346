import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureView } from '../../ui/feedback/failure-view';

/** The crashed navigator loses its state when it unmounts, so a retry starts from the first screen. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureView
      title="Something went wrong"
      message="Everything you saved is safe, and any timer is still running."
      actionLabel="Back to the app"
      onAction={retry}
    />
  );
}
