import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const PUMPING_BASICS: Article = {
  id: 'pumping-basics',
  title: 'Pumping basics',
  topic: 'pumping',
  summary: 'Your first sessions, a flange that fits, and how much to expect.',
  keywords: [
    'breast pump',
    'expressing',
    'flange size',
    'flange fit',
    'breast shield',
    'suction',
    'output',
    'how much',
  ],
  suggestedAge: { minDays: 49, maxDays: 62 },
  sources: [
    SOURCES.fdaPump,
    SOURCES.cdcPumping,
    SOURCES.cdcNewbornBasics,
    SOURCES.cdcMaternalWarningSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
To get started, you need clean parts, a flange that fits, and suction that feels comfortable. Pump whenever your baby has a bottle in place of a feed. To put a little milk aside, try a session in the morning, when output tends to be higher.

The first try may give you only enough to cover the bottom of the bottle. Think of it as practice.

## Your first session

1. **Wash your hands** for 20 seconds, and put the clean parts together as the manual shows.
2. **Sit somewhere comfortable,** with a drink and a cloth in reach.
3. **Center your nipple** in the flange, the funnel that rests on your breast.
4. **Start on low suction.** Turn it up only as far as stays comfortable. Pumping should not hurt.
5. **Look at something other than the bottles.** Stop once the flow has slowed to occasional drops.
6. **Switch off before you remove the flange.** Label the milk with the date, chill it, and wash the parts.

## Does the flange fit?

| What you notice | What it suggests |
| --- | --- |
| The nipple moves freely, without pain | A good fit |
| The nipple rubs or is pinched | Too small, or off center |
| A lot of areola is pulled in | Too large |

Most pumps come with a 24 mm flange, which won’t suit everyone. Size depends on your nipple, not your breast. It can differ between sides and change over time. Sizing advice is still unsettled, so use a chart as a starting point and let comfort decide.

## How much to expect

These are rough amounts for both breasts together, if you are fully breastfeeding a baby more than 4 weeks old.

| When you pump | Roughly |
| --- | --- |
| Between feeds | 1.5 to 2 oz (45 to 60 ml) |
| In place of a feed | 3 to 4 oz (90 to 120 ml) |

Amounts vary widely, and two breasts rarely give the same. What a pump collects is a poor measure of what your baby gets while nursing. Someone else’s freezer photo is no measure at all.

## When to get help

Ask a lactation consultant to watch a session if pumping hurts, your skin is damaged, or you can’t collect what your baby needs. Bring the pump and all of your flanges. If you are worried about your baby’s diapers or weight, call their doctor today.

> **Get medical care right away** if you have a temperature of 100.4 °F (38 °C) or more, with or without a sore breast.
`,
};
