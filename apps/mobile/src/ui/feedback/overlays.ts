import { createContext, use } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PressHandler } from '../controls/touchable';
import type { Tone } from '../theme/theme';

const TOAST_DURATION_MS = 7000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: PressHandler };
}

interface DialogRequest<Choice> {
  title: string;
  message: string;
  /** The first choice is the prominent one. */
  choices: { value: Choice; label: string; tone?: Tone }[];
  cancelLabel: string;
  /** Aborting cancels the dialog, for when its question no longer applies. */
  signal?: AbortSignal;
}

export interface OpenDialog extends DialogRequest<unknown> {
  /** Closes the dialog with the choice at `index`, or cancels it without one. */
  resolveChoice: (index?: number) => void;
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface OverlayState {
  toast: Toast | null;
  dialogs: OpenDialog[];
}

export interface Overlays {
  state: StoreApi<OverlayState>;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Hides the toast and cancels every dialog. */
  dismissOverlays: () => void;
  /** Resolves to the chosen value, or null if the dialog is cancelled. Dialogs queue. */
  askChoice: <Choice>(request: DialogRequest<Choice>) => Promise<Choice | null>;
  /** Asks before a destructive action. */
  askConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

// Overlays are drawn by an outlet in the focused screen, because iOS presents a sheet above every
// view of the root, and refuses to present a second modal from there.
export function createOverlays(): Overlays {
  const state = createStore<OverlayState>(() => ({ toast: null, dialogs: [] }));
  let toastTimer: ReturnType<typeof setTimeout> | undefined;

  function hideToast(): void {
    clearTimeout(toastTimer);
    state.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    clearTimeout(toastTimer);
    toastTimer = setTimeout(hideToast, TOAST_DURATION_MS);
    state.setState({ toast });
    AccessibilityInfo.announceForAccessibility(toast.message);
  }

  function askChoice<Choice>(request: DialogRequest<Choice>): Promise<Choice | null> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const dialog: OpenDialog = {
        ...request,
        resolveChoice: (index = -1) => {
          state.setState(({ dialogs }) => ({
            dialogs: dialogs.filter((openDialog) => openDialog !== dialog),
          }));
          resolve(request.choices[index]?.value ?? null);
        },
      };
      request.signal?.addEventListener('abort', () => dialog.resolveChoice());
      state.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
    });
  }

  async function askConfirmation({
    confirmLabel,
    cancelLabel = 'Cancel',
    ...text
  }: ConfirmationRequest): Promise<boolean> {
    const choice = await askChoice({
      ...text,
      cancelLabel,
      choices: [{ value: true, label: confirmLabel, tone: 'danger' }],
    });
    return choice !== null;
  }

  function dismissOverlays(): void {
    hideToast();
    state.getState().dialogs.forEach((dialog) => dialog.resolveChoice());
  }

  return { state, showToast, hideToast, dismissOverlays, askChoice, askConfirmation };
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (overlays === null) {
    throw new Error('useOverlays requires an OverlaysContext ancestor');
  }
  return overlays;
}
