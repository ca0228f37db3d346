import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const WEANING: Article = {
  id: 'weaning',
  title: 'Nursing a toddler, and weaning when you’re ready',
  topic: 'older-babies',
  summary: 'Continue as long as it suits you both. When you stop, go slowly.',
  keywords: [
    'weaning',
    'stop breastfeeding',
    'toddler',
    'extended breastfeeding',
    'cow’s milk',
    'cup',
    'one year',
  ],
  suggestedAge: { minDays: 365, maxDays: 1096 },
  sources: [
    SOURCES.cdcWeaning,
    SOURCES.cdcFeedingFrequency,
    SOURCES.cdcVitaminD,
    SOURCES.whoBreastfeeding,
    SOURCES.owhDepression,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
There is no age at which you have to stop. The World Health Organization supports breastfeeding to 2 years or beyond, and the timing is a personal decision. Whenever you are ready, drop **one feed at a time**, over several weeks or more.

## If you are carrying on

Between 12 and 24 months, some children nurse only in the morning or at bedtime, and others many times a day. Both are ordinary.

You can also keep the feeds that you enjoy and let go of the rest. Nursing only at home, or only before sleep, is a fine arrangement. Ask your child’s doctor about vitamin D, since the amount that children need goes up after the first birthday.

## If you are ready to stop

1. **Choose a quiet stretch** if you can, away from illness, a move or a new daycare.
2. **Start with the feed that your child will miss least.** It is often one in the middle of the day.
3. **Offer something in its place:** a drink, a snack, or a story on your lap.
4. **Wait until your breasts feel comfortable** before you drop another.
5. **Leave the favorite for last.** Another adult may find it easier to start a new bedtime routine.

## What to give instead

| Age | In place of breast milk |
| --- | --- |
| Under 12 months | Infant formula |
| 12 months and older | Plain, pasteurized whole cow’s milk, or a fortified, unsweetened soy drink, in a cup |

After 12 months, children don’t need infant formula or special toddler milks.

## Looking after yourself

Going slowly gives your body time to make less milk. If you feel too full, express just enough for comfort and use a wrapped cold pack.

You may feel sad, relieved, proud, or all three. None of those feelings means that you chose the wrong time. If the pace turns out to be too quick for either of you, it is fine to pause.

## When to get help

Talk to your child’s doctor if you are worried about eating or growth. Call now if your child refuses to drink, is listless or has far fewer wet diapers. A lactation consultant can help if you need to stop quickly.

Call your own doctor if a tender area in the breast gets worse or is no better in 24 hours, if a lump doesn’t go away, or if low mood lasts more than 2 weeks.

> **Get medical care right away** if you have a sore breast and a temperature of 100.4 °F (38 °C) or more.
`,
};
