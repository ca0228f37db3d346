import { createDevStore } from '../dev-stores';
import { INITIAL_LOCK_SCREEN_STATE } from '../fakes/fake-lock-screen';
import { INITIAL_NOTIFICATIONS_STATE } from '../fakes/fake-notifications';

export const notificationsStore = createDevStore('notifications', INITIAL_NOTIFICATIONS_STATE);
export const lockScreenStore = createDevStore('lockScreen', INITIAL_LOCK_SCREEN_STATE);
