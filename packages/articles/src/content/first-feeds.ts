import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const FIRST_FEEDS: Article = {
  id: 'first-feeds',
  title: 'Feeding in the first three days',
  topic: 'first-days',
  summary: 'Tiny feeds, very often, until your milk increases.',
  keywords: [
    'newborn',
    'colostrum',
    'sleepy baby',
    'milk coming in',
    'hunger cues',
    'how often',
    'skin to skin',
    'vitamin D',
  ],
  suggestedAge: { minDays: 0, maxDays: 1 },
  sources: [
    SOURCES.cdcFeedingFrequency,
    SOURCES.cdcWhatToExpect,
    SOURCES.cdcHungerSigns,
    SOURCES.cdcVitaminD,
    SOURCES.whoBreastfeeding,
    SOURCES.nidirectJaundice,
    SOURCES.aapFever,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Expect very small feeds, as often as **every 1 to 3 hours**, day and night. Your first milk, colostrum, comes in small amounts. Your milk increases at about day 3, and sometimes later with a first baby.

The first feed ideally comes within an hour of birth. If your birth didn’t allow for that, start from where you are now.

## How small is small?

These are rough amounts for one feed. You don’t need to measure anything. A teaspoon holds about 5 ml.

| Age | About this much |
| --- | --- |
| Day 1 | 2 to 10 ml |
| Day 2 | 5 to 15 ml |
| Day 3 | 15 to 30 ml |
| Day 4 | 30 to 60 ml |

## What to do

1. **Keep your baby close.** While you are awake, skin-to-skin time helps you both find your way.
2. **Offer at the early signs.** Look for hands to the mouth, lip smacking, clenched hands and turning toward the breast. Crying comes later.
3. **Wake a sleepy baby.** Some newborns need waking every 2 to 4 hours to feed. Try unwrapping them or changing the diaper.
4. **Let your baby finish.** A closed mouth, turning away and relaxed hands are signs of being full.
5. **Ask someone to watch a feed** before you go home. Ask again on the next shift if you like.

If your baby can’t latch yet, ask a nurse or midwife to show you how to express colostrum by hand and give it to your baby.

## What else you may notice

The first stools are black or dark green. Expect at least 1 wet and 1 dirty diaper on day 1, and more each day over the next few days. Some weight loss is usual, and it is greatest on days 2 to 3.

Ask your baby’s doctor about vitamin D drops. In the US they are advised from shortly after birth for babies who are fully or partly breastfed.

## When to get help

Call your nurse, midwife or baby’s doctor now if your baby refuses feeds, doesn’t seem to swallow, has too few diapers or looks yellow. Ask for help today if feeds hurt, or if day 3 has passed with no sign of more milk.

> **Get emergency care** if your baby is floppy, very hard to wake or struggling to breathe, looks yellow in the first 24 hours, or has a temperature of 100.4 °F (38 °C) or more.
`,
};
