import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureView } from '../../ui/feedback/failure-view';

export function NotFoundScreen(): ReactNode {
  return (
    <FailureView
      title="This page isn’t here"
      message="The link may be out of date. Everything you saved is safe."
      actionLabel="Back to the app"
      onAction={() => router.dismissTo('/')}
    />
  );
}
