import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const WEIGHT_GAIN: Article = {
  id: 'weight-gain',
  title: 'Weight: the early dip and the climb back',
  topic: 'supply',
  summary: 'What babies usually lose, when they regain it, and how to read the curve.',
  keywords: [
    'weight loss',
    'weight gain',
    'birth weight',
    'percentile',
    'growth chart',
    'slow gain',
    'scale',
  ],
  suggestedAge: { minDays: 14, maxDays: 20 },
  sources: [
    SOURCES.cdcNewbornBasics,
    SOURCES.weightLossReview,
    SOURCES.nhsWeight,
    SOURCES.cdcGrowthCharts,
    SOURCES.whoGrowthStandards,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
It is usual for a newborn to lose weight before gaining it. The average loss is about **6 to 7%** of birth weight, with the low point on days 2 to 3. The loss should stop by day 5, and birth weight is expected back by **days 10 to 14**.

Some babies take longer, especially after a cesarean birth. That calls for a closer look at feeding. It is not a grade on how you are doing.

## What comes next

Gain is fastest in the first months and then slows. These rounded figures are worked out from the middle line of the World Health Organization’s growth charts.

| Age | Girls, a week | Boys, a week |
| --- | --- | --- |
| 1 to 4 weeks | 9 oz (250 g) | 10 oz (290 g) |
| 2 to 3 months | 6 oz (165 g) | 6.5 oz (185 g) |
| 4 to 6 months | 3.5 oz (100 g) | 4 oz (105 g) |
| 9 to 12 months | 2 oz (55 g) | 2 oz (55 g) |

They are midpoints, **not minimums**. Many babies gain less than this, and many gain more.

## Reading a percentile

A baby on the 25th percentile weighs more than about 25 of every 100 babies of the same age and sex. Higher isn’t better. The doctor looks at the direction of your baby’s own curve over time, and some drifting happens.

In the US, the WHO charts are used until age 2, however a baby is fed.

## Keeping track without the worry

1. **Record the birth weight.** The early checks are all compared with it.
2. **Go to the early weight checks,** and log each result.
3. **Compare like with like.** Use the same scale when you can, with your baby undressed.
4. **Then weigh less often.** After the first 2 weeks, once a month is enough until 6 months, unless your doctor asks for more.

## When to get help

> **Call your baby’s doctor now** if your baby has lost more than 10% of birth weight, is still losing after day 5, or has fewer than 6 wet diapers a day from day 5.

Book a visit if your baby isn’t back to birth weight by 2 weeks, or if the curve keeps falling across the chart’s lines. Ask for someone to watch a whole feed as part of that visit.

If the doctor advises extra pumped milk or formula, follow that plan. A lactation consultant can help you keep breastfeeding alongside it.
`,
};
