import { buildBaby, buildFeed } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { startFeedTimer } from './feed-timer';
import { getTandemSides, selectTandemPair } from './tandem';

const toddler = { id: 'toddler', ...buildBaby({ birthDate: '2025-02-01' }) };
const firstTwin = { id: 'first-twin', ...buildBaby() };
const secondTwin = { id: 'second-twin', ...buildBaby() };
const babies = [toddler, firstTwin, secondTwin];
const EMPTY_STATE = { timer: null, lastFeed: null };

function buildFedState(lastSide, occurredAt = 1) {
  return { timer: null, lastFeed: buildFeed({ lastSide, occurredAt }) };
}

function buildFeedingState(side) {
  return { timer: startFeedTimer('entry-id', side, 0), lastFeed: null };
}

test('a baby is paired with a twin before an older sibling', () => {
  expect(selectTandemPair(babies, [secondTwin.id])).toEqual([secondTwin, firstTwin]);
});

test('a baby without a twin is paired with a sibling', () => {
  expect(selectTandemPair(babies, [toddler.id])).toEqual([toddler, firstTwin]);
});

test('the pair is the first two distinct preferredIds', () => {
  const preferredIds = [firstTwin.id, firstTwin.id, toddler.id, secondTwin.id];

  expect(selectTandemPair(babies, preferredIds)).toEqual([firstTwin, toddler]);
});

test('a single baby has no pair', () => {
  expect(selectTandemPair([toddler], [toddler.id])).toBeNull();
});

test.each([
  ['the first baby starts on the left', [EMPTY_STATE, EMPTY_STATE], ['left', 'right']],
  [
    'sides swap after a tandem feed',
    [buildFedState('left'), buildFedState('right')],
    ['right', 'left'],
  ],
  [
    'the baby who fed last gets the side that both are due',
    [buildFedState('left', 1), buildFedState('left', 2)],
    ['left', 'right'],
  ],
  [
    'a feed without lastSide defers to the other baby',
    [buildFedState(null, 2), buildFedState('right', 1)],
    ['right', 'left'],
  ],
  [
    'the second baby joins opposite a running timer',
    [buildFeedingState('right'), buildFedState('left')],
    ['right', 'left'],
  ],
  [
    'the first baby joins opposite a running timer',
    [buildFedState('right'), buildFeedingState('left')],
    ['right', 'left'],
  ],
  [
    'two timers keep their own sides',
    [buildFeedingState('left'), buildFeedingState('left')],
    ['left', 'left'],
  ],
])('%s', (_title, states, expected) => {
  expect(getTandemSides(states)).toEqual(expected);
});

test('isSwapped reverses the suggestion', () => {
  expect(getTandemSides([EMPTY_STATE, EMPTY_STATE], { isSwapped: true })).toEqual([
    'right',
    'left',
  ]);
});

test('suggestsLastSide keeps each baby on the same side', () => {
  const states = [buildFedState('right'), buildFedState('left')];

  expect(getTandemSides(states, { suggestsLastSide: true })).toEqual(['right', 'left']);
});
