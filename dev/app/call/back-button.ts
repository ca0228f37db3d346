import { router } from 'expo-router';

import { exposeDevControl } from '../dev-stores';

/** Acts as Android's back button. The browser's own skips the guard that asks before a call ends. */
export const backButton = exposeDevControl('backButton', { pressButton: () => router.back() });
