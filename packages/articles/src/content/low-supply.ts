import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const LOW_SUPPLY: Article = {
  id: 'low-supply',
  title: 'Worried about low supply?',
  topic: 'supply',
  summary: 'How to check, what builds supply, and who can help.',
  keywords: [
    'low milk supply',
    'not enough milk',
    'increase supply',
    'drying up',
    'supplement',
    'top-up',
    'power pumping',
    'herbs',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.cdcNewbornBasics,
    SOURCES.nhsSupply,
    SOURCES.nhsGrowthSpurts,
    SOURCES.nhsMedicines,
    SOURCES.aapDehydration,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Start with your baby’s diapers and weight, because they say far more than how your breasts feel. If supply does need a lift, the main way to build it is to **remove milk more often**, with a good latch or a pump.

Low supply is real, and it is nobody’s fault. It is also easy to suspect when something else is going on.

## Things that can fool you

- **Softer breasts and shorter feeds.** Both are normal from about 6 to 8 weeks.
- **Feeding all evening.** Cluster feeding alone is not a sign of low supply.
- **A small amount from the pump.** Pump output is a poor measure of what your baby takes.

More useful signs are swallowing that you can hear, contentment after feeds, at least 6 wet diapers a day from day 5, and steady weight gain.

## What helps

1. **Book a weight check.** It turns a worry into something that you and the doctor can act on.
2. **Have someone watch a feed.** A shallow latch or tongue-tie can leave milk behind, and your body then makes less.
3. **Feed on cue rather than by the clock.** In the early weeks, that means 8 to 12 times in 24 hours.
4. **Keep the night feeds.** They count toward supply, too.
5. **Pump whenever a bottle replaces a feed,** so that your body still gets the signal.

## What about power pumping and herbs?

Power pumping copies cluster feeding. One common pattern takes an hour: pump for 20 minutes, rest 10, pump 10, rest 10, and pump 10. The evidence for it is weak, and some people see no change. Skip it if you have mastitis or too much milk.

Too little is known about herbal remedies to call them safe while breastfeeding. Ask your doctor or pharmacist before you spend money on teas or capsules.

## If your baby needs extra milk

If the doctor advises a supplement, give it. Your baby is fed while you work out the cause, and breastfeeding can continue alongside. It doesn’t have to be all or nothing.

## When to get help

See your own doctor if frequent feeding or pumping isn’t changing things. Thyroid disease, polycystic ovary syndrome, retained placenta, heavy blood loss, breast surgery and too little milk-making tissue can all limit supply. Trying harder doesn’t fix those.

> **Call your baby’s doctor now** for fewer than 6 wet diapers a day from day 5, weight loss after day 5, a dry mouth, a sunken soft spot, yellow skin or unusual sleepiness.
`,
};
