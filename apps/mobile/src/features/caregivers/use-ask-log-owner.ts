import { getPersonName, useCachedFamily } from './use-family';
import { useOverlays } from '../../ui/feedback/overlays';
import { useAccount } from '../account/use-account';

/**
 * Returns a function that resolves to the `ownerId` for a new baby, or to null if it is cancelled.
 * It asks a caregiver, because the baby can be the inviter's or their own, and cannot be moved later.
 */
export function useAskLogOwner(): (babyName: string) => Promise<string | null> {
  const { profile } = useAccount();
  const { askChoice } = useOverlays();
  const { inviters } = useCachedFamily();
  const sharedLogChoices = inviters
    .filter(({ isAccepted }) => isAccepted)
    .map((inviter) => ({
      value: inviter.accountId,
      label: `Add to ${getPersonName(inviter)}’s log`,
    }));

  return async (babyName) => {
    if (sharedLogChoices.length === 0) {
      return profile.id;
    }
    return askChoice({
      title: `Whose log is ${babyName} in?`,
      message: 'Only the people in that log will see this baby. You can’t change it later.',
      choices: [...sharedLogChoices, { value: profile.id, label: 'Add to my own log' }],
      cancelLabel: 'Cancel',
    });
  };
}
