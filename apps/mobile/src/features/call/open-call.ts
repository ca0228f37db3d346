import { router } from 'expo-router';

export function openCall(callId: string): void {
  router.navigate({ pathname: '/call', params: { id: callId } });
}
