import { Platform } from 'react-native';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the dev panel operates, by name. End-to-end tests reach it as `window.devControls`. */
const devControls: Record<string, object> = {};
Object.assign(globalThis, { devControls });

export function exposeDevControl<Control extends object>(name: string, control: Control): Control {
  devControls[name] = control;
  return control;
}

/** Creates the state of a fake. In the browser it survives a reload, which stands for killing the app. */
export function createDevStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  const store =
    Platform.OS === 'web'
      ? createStore<State>()(persist(() => initialState, { name: `dev.${name}` }))
      : createStore(() => initialState);
  return exposeDevControl(name, store);
}
