import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const TWINS: Article = {
  id: 'twins',
  title: 'Breastfeeding twins',
  topic: 'latch',
  summary: 'Start one at a time, follow each baby separately, and accept every offer of help.',
  keywords: [
    'twins',
    'multiples',
    'triplets',
    'tandem',
    'two babies',
    'double football',
    'premature',
    'preterm',
    'NICU',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.gpifnTwins,
    SOURCES.nhsExpressing,
    SOURCES.cdcNewbornBasics,
    SOURCES.cdcFeedingFrequency,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Most parents can make enough milk for two. Supply follows how much milk is removed, and two babies remove more than one. What usually runs short is time, sleep and hands, so a plan for twins is mostly a plan for help.

Nursing both, pumping, adding formula, or doing something different for each baby are all ways of feeding twins.

## Getting started

1. **Begin with one baby at a time.** It lets you see how each one latches and swallows.
2. **Feed each baby 8 to 12 times in 24 hours.** Small or early babies may be sleepy and need waking.
3. **Try both together when you feel ready,** with another adult there to pass you the second baby.
4. **Swap sides,** at each feed or each day. Breasts rarely make the same amount, and one twin may feed more strongly.
5. **Log each baby separately.** At 3 a.m., nobody remembers whose diaper that was.

## Feeding both at once

The double football hold is a good one to start with. Sit with firm pillows on both sides. Tuck one baby under each arm, with their feet pointing behind you. Get one latched comfortably, then bring on the other.

Feeding together saves time. Feeding separately gives each baby your full attention. You can choose differently at every feed.

## If they arrive early

Twins are often born a little early. Even babies who come straight home can need extra support to feed well, so ask for a feeding plan before you leave the hospital. That plan comes before anything here.

If one or both can’t nurse yet, start expressing as soon as you can after birth. Aim for 8 to 10 times in 24 hours, including once overnight.

## Two babies, two patterns

It is hard not to compare them, but each twin has their own appetite and growth curve. Follow each baby’s diapers and weight against their own history.

When people offer to help, give them a real job: bring a meal, wash pump parts, or settle one baby while you feed the other.

## When to get help

See a lactation consultant early, ideally one who often works with twins. Tell your own doctor if you feel low, anxious or unable to cope.

> **Call the doctor now** if either baby refuses feeds, looks yellow, is still losing weight after day 5, or has fewer than 6 wet diapers a day from day 5. A baby who is floppy or very hard to wake needs emergency care.
`,
};
