import type { Baby, EntryContent, RecordContent, Side } from '../records';
import { getNextSide, getOppositeSide } from './sides';

/** What decides the side of one baby in a tandem feed. */
interface TandemState {
  timer: RecordContent<'feed_timer'> | null;
  lastFeed: EntryContent<'feed'> | null;
}

/**
 * Returns the first two of `preferredIds`, completed by a twin of the first or else by any other
 * baby. Returns null if `babies` has no such pair.
 */
export function selectTandemPair(
  babies: readonly Baby[],
  preferredIds: readonly (string | null)[],
): [Baby, Baby] | null {
  const [first, preferredSecond] = [...new Set(preferredIds)].flatMap((preferredId) =>
    babies.filter(({ id }) => id === preferredId),
  );
  const otherBabies = babies.filter((baby) => baby !== first);
  const twin = otherBabies.find(({ payload }) => payload.birthDate === first?.payload.birthDate);
  const second = preferredSecond ?? twin ?? otherBabies[0];
  return first && second ? [first, second] : null;
}

/** When both babies are due the same side, the one who fed last gets it. */
function suggestFirstSide(
  [first, second]: readonly [TandemState, TandemState],
  suggestsLastSide: boolean,
): Side {
  const firstSide = getNextSide(first.lastFeed?.payload.lastSide ?? null, suggestsLastSide);
  const secondSide = getNextSide(second.lastFeed?.payload.lastSide ?? null, suggestsLastSide);
  const hasSecondFedLast = (second.lastFeed?.occurredAt ?? 0) > (first.lastFeed?.occurredAt ?? 0);
  if (secondSide !== null && (hasSecondFedLast || firstSide === null)) {
    return getOppositeSide(secondSide);
  }
  return firstSide ?? 'left';
}

/**
 * Returns the side of each baby: that of its timer, else opposite the other's timer, else the
 * suggestion. `isSwapped` reverses only the suggestion.
 */
export function getTandemSides(
  states: readonly [TandemState, TandemState],
  { isSwapped = false, suggestsLastSide = false } = {},
): [Side, Side] {
  const [firstSide, secondSide] = states.map(({ timer }) => timer?.payload.side);
  if (firstSide !== undefined) {
    return [firstSide, secondSide ?? getOppositeSide(firstSide)];
  }
  if (secondSide !== undefined) {
    return [getOppositeSide(secondSide), secondSide];
  }
  const side = suggestFirstSide(states, suggestsLastSide);
  return isSwapped ? [getOppositeSide(side), side] : [side, getOppositeSide(side)];
}
