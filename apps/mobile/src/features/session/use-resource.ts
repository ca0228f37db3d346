import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

type ResourceState<Resource> =
  | { status: 'loading' }
  | { status: 'ready'; resource: Resource }
  | { status: 'failed'; retryLoading: () => void };

/**
 * Loads something that the app cannot run without. After a failure it tries again whenever the app
 * changes state, because storage is unreadable when iOS launches the app before the first unlock.
 */
export function useResource<Resource>(
  loadResource: () => Promise<Resource>,
): ResourceState<Resource> {
  const [state, setState] = useState<ResourceState<Resource>>({ status: 'loading' });

  useEffect(() => {
    function startLoading(): void {
      loadResource().then(
        (resource) => setState({ status: 'ready', resource }),
        () => setState({ status: 'failed', retryLoading }),
      );
    }
    function retryLoading(): void {
      setState({ status: 'loading' });
      startLoading();
    }
    startLoading();
  }, [loadResource]);

  useEffect(() => {
    const subscription =
      state.status === 'failed' ? AppState.addEventListener('change', state.retryLoading) : null;
    return () => subscription?.remove();
  }, [state]);

  return state;
}
