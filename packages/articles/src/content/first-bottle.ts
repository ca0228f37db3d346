import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const FIRST_BOTTLE: Article = {
  id: 'first-bottle',
  title: 'Offering a first bottle',
  topic: 'bottles',
  summary: 'When to start, how much to pour, and what to try if your baby says no.',
  keywords: [
    'introducing a bottle',
    'bottle refusal',
    'won’t take a bottle',
    'combination feeding',
    'mixed feeding',
    'formula',
  ],
  suggestedAge: { minDays: 28, maxDays: 34 },
  sources: [
    SOURCES.lllBottles,
    SOURCES.cdcWorkplace,
    SOURCES.cdcBottleFeeding,
    SOURCES.cdcFormula,
    SOURCES.nhsResponsiveBottle,
    SOURCES.nhsSupply,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
If you have the choice, wait until your baby is **3 to 4 weeks old** and breastfeeding well. Then offer a small amount at a calm moment. If your baby needs a bottle sooner, or the doctor advises one, go ahead now.

A bottle is a new skill. The first one is for practice, so a few sips count.

## The first try

1. **Pick an easy time,** when your baby is awake and interested but not very hungry.
2. **Pour just a little.** It is easier to stay relaxed when there isn’t much milk to lose.
3. **Let someone else offer it.** Some babies take a bottle more readily from another adult.
4. **Hold your baby half upright,** stroke the top lip with the nipple, and wait for the mouth to open.
5. **Keep the bottle level,** and stop when your baby turns away.

## How much for a whole feed?

| Age | Roughly |
| --- | --- |
| 2 to 3 weeks | 2 to 3 oz (60 to 90 ml) |
| After 4 weeks | 3 to 4 oz (90 to 120 ml) |

These are starting points for breast milk. Your baby may want more or less, and never has to finish the bottle.

> **Never prop a bottle,** put your baby to bed with one, or add cereal to it.

## If your baby says no

Stop before either of you gets upset, feed the usual way, and try another day. Don’t hold back feeds in the hope that hunger will win.

Next time, change one thing: the person, the room, the hold or the warmth of the milk. You don’t need to buy every bottle in the store.

## Combining breast and bottle

Your body makes milk to replace what is removed. To keep your supply as it is, pump whenever a bottle takes the place of a feed. If you give formula without pumping, supply will adjust downward, which may be just what you have planned. Make that change one feed at a time.

Prepare formula exactly as the label says. Use it within 2 hours of making it, and within 1 hour of the start of a feed.

## When to get help

Talk to a lactation consultant if a return to work is close and your baby still refuses, or if latching gets harder after you start bottles.

Call your baby’s doctor now if your baby refuses both breast and bottle, vomits again and again, or has fewer than 6 wet diapers a day from day 5.
`,
};
