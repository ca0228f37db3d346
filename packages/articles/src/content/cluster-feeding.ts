import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const CLUSTER_FEEDING: Article = {
  id: 'cluster-feeding',
  title: 'Why evenings can feel like one long feed',
  topic: 'supply',
  summary: 'Cluster feeding is common, tiring and temporary.',
  keywords: [
    'cluster feeding',
    'growth spurt',
    'fussy',
    'witching hour',
    'constant feeding',
    'always hungry',
  ],
  suggestedAge: { minDays: 42, maxDays: 48 },
  sources: [
    SOURCES.nhsClusterFeeding,
    SOURCES.nhsGrowthSpurts,
    SOURCES.cdcFeedingFrequency,
    SOURCES.cdcNewbornBasics,
    SOURCES.aapFever,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Many young babies bunch their feeds together, often in the evening. It is called cluster feeding, and it is a normal part of the first 3 to 4 months. By itself, it does not mean that you are running out of milk.

Knowing that doesn’t make it less exhausting. If you have been in the same spot since dinner and your own plate has gone cold, this is for you.

## What it looks like

Your baby feeds, dozes, and wants to feed again just as you stand up. Feeds may come every hour, or run together until you can’t say where one ended. It can happen by day or night.

During a growth spurt, the pattern can last a few days. Spurts are often said to come at 2 to 3 weeks, 6 weeks and 3 months, but babies don’t keep to a calendar.

All that feeding is doing something. Each time milk is removed, your breasts get the signal to make more.

## Getting through tonight

1. **Get ready before it starts.** Eat something and use the bathroom. Put water, a snack and your charger within reach.
2. **Follow your baby.** Offer the breast when they ask, even if the last feed only just ended.
3. **Keep the latch comfortable.** It is easy to let it slip when you are both tired. If it pinches, break the suction with a clean finger and start again.
4. **Give away every other job.** Someone else can change, burp, carry and cook. If you are on your own, the dishes can wait.
5. **Keep logging simple.** One entry with a note is fine for a stretch that had no clear breaks.

> **If you might fall asleep, get off the sofa or armchair.** Dozing there with a baby is very dangerous. Feed on a bed cleared of pillows and covers, and put your baby back in their own crib, on their back, afterward.

## Is it cluster feeding, or too little milk?

The evening alone can’t tell you, so look at the whole day. Encouraging signs are swallowing during feeds, contentment after other feeds, at least 6 wet diapers a day from day 5, and steady weight gain.

## When to get help

Call your baby’s doctor now if wet diapers drop off or you don’t hear swallowing. Call today if your baby never seems satisfied, or you are worried about weight. See a lactation consultant if feeds hurt. And if the evenings leave you feeling hopeless, tell your own doctor.

> **Get emergency care** for crying that will not stop, a weak or high-pitched cry, a baby who is very hard to wake, or a temperature of 100.4 °F (38 °C) or more under 3 months.
`,
};
