import type { Call } from '@baby-tracker/domain';

/** A "missed" request closed without a conversation, and without the parent asking for that. */
export type CallPhase = 'none' | 'waiting' | 'active' | 'missed' | 'completed';

export function getCallPhase(call: Call | null): CallPhase {
  if (call === null) {
    return 'none';
  }
  const hasParentLeft = call.statusReason === 'parent_left';
  switch (call.status) {
    case 'waiting':
    case 'active':
      return call.status;
    case 'expired':
      return 'missed';
    case 'cancelled':
      return hasParentLeft ? 'none' : 'missed';
    case 'ended':
      return hasParentLeft || call.connectedAt !== null ? 'completed' : 'missed';
  }
}
