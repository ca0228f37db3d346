import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const MILK_STORAGE: Article = {
  id: 'milk-storage',
  title: 'How long does pumped milk keep?',
  topic: 'pumping',
  summary: 'Four hours on the counter, four days in the fridge, six months in the freezer.',
  keywords: [
    'milk storage',
    'store',
    'storing',
    'fridge',
    'refrigerator',
    'freezer',
    'frozen',
    'thaw',
    'defrost',
    'warm',
    'leftover',
    'cooler',
  ],
  suggestedAge: { minDays: 63, maxDays: 76 },
  sources: [
    SOURCES.kidsPlusStorage,
    SOURCES.wicPumping,
    SOURCES.overlakeStorage,
    SOURCES.cdcStorageQuestions,
    SOURCES.cdcWorkplace,
    SOURCES.cdcTravel,
    SOURCES.cdcFormula,
    SOURCES.aapFever,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Freshly pumped milk keeps for **4 hours** at room temperature and **4 days** in the fridge. Frozen milk is best used within **6 months**, and up to 12 is acceptable.

These are the limits commonly used in the US for healthy, full-term babies. Other countries’ advice differs a little.

## At a glance

| Where | Fresh milk | Thawed milk |
| --- | --- | --- |
| Room, up to 77 °F (25 °C) | 4 hours | 1 to 2 hours |
| Fridge, 40 °F (4 °C) | 4 days | 24 hours |
| Freezer, 0 °F (−18 °C) or colder | Best within 6 months | Never refreeze |

The 24 hours for thawed milk start when it has thawed completely, not when it leaves the freezer.

- **In a freezer compartment inside the fridge,** with no outer door of its own: up to 2 weeks.
- **Left in the bottle after a feed:** use it within 2 hours of the end of that feed.
- **Warmed:** use it within 2 hours.
- **In a cooler with frozen ice packs:** up to 24 hours. Then use, refrigerate or freeze it.

## Putting it away

1. Label the container with the date you pumped.
2. Cool fresh milk before you add it to milk that is already cold.
3. Freeze small portions of 2 to 4 oz (60 to 120 ml), so that less goes to waste. Leave room at the top, because milk expands.
4. Keep it at the back of the fridge or freezer rather than in the door.

## Thawing and warming

1. Take the oldest milk first.
2. Thaw it in the fridge, or stand the closed container in lukewarm water.
3. If you warm it, test a few drops on your wrist before the feed.

> **Never microwave breast milk.** It heats unevenly, and a hot spot can burn your baby.

## Formula has shorter limits

Use prepared formula within 2 hours of making it, and within 1 hour of the start of a feed. An untouched bottle can go straight into the fridge for up to 24 hours. If one bottle holds both formula and breast milk, go by the shorter limit.

## When to get help

If your baby was born early or is ill, ask the care team which limits to follow. If you can’t tell how long a bottle has been out, it is safest to pour it away. That stings after the work it took, and it happens to nearly everyone who pumps.

> **Call the doctor right away** if your baby refuses feeds, vomits again and again, or is under 3 months old with a temperature of 100.4 °F (38 °C) or more.
`,
};
