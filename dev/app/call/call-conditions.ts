import { createDevStore } from '../dev-stores';
import { DEFAULT_CALL_CONDITIONS } from './dev-call-client';

export const callConditions = createDevStore('call', DEFAULT_CALL_CONDITIONS);
