import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const JAUNDICE: Article = {
  id: 'jaundice',
  title: 'My baby looks yellow. What now?',
  topic: 'first-days',
  summary: 'Jaundice is common and needs a check. Call, and keep feeding.',
  keywords: ['jaundice', 'yellow skin', 'yellow eyes', 'bilirubin', 'sleepy baby'],
  suggestedAge: null,
  sources: [
    SOURCES.nhsJaundice,
    SOURCES.nidirectJaundice,
    SOURCES.cdcNewbornBasics,
    SOURCES.cdcFeedingFrequency,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Call your baby’s doctor or midwife now, and keep feeding often while you wait to be seen. Yellow skin or eyes is called jaundice. It is common in newborns and usually clears, but you can’t judge at home whether it needs treatment.

> **Yellow skin or eyes in the first 24 hours of life needs urgent hospital care.** Tell a nurse at once, or go to the emergency department.

## The usual pattern

Jaundice tends to appear at 2 to 3 days old and to clear by about 2 weeks. In a baby born early, it may take 5 to 7 days to show and last about 3 weeks. It can also last longer in breastfed babies.

About 6 in 10 newborns get it, so the person who answers your call will have heard this many times.

## Where to look

The yellow color starts on the face and spreads down the body. Look in good light. On brown or black skin it can be harder to see, so check:

- the whites of the eyes
- the inside of the mouth
- the palms of the hands
- the soles of the feet

If you can’t decide whether what you see is yellow, call anyway.

## What to do today

1. **Make the call.** Say how old your baby is, when you first saw the color, and how far down the body it reaches.
2. **Feed 8 to 12 times in 24 hours.** Jaundice can go along with getting too little milk, so frequent feeds matter.
3. **Wake your baby for feeds.** A jaundiced baby may be too sleepy to ask. Try a diaper change or some skin-to-skin time.
4. **Listen for swallowing.** Time at the breast and drinking are not always the same thing.
5. **Log feeds and diapers,** with the stool color. The doctor is likely to ask, and it is hard to remember on so little sleep.

If the doctor advises extra milk, give it. Pumping whenever a bottle replaces a feed protects your supply in the meantime.

## When to get help

Call again right away, even if your baby has already been checked, if you notice:

- the yellow deepening or spreading
- poor feeding, or more sleepiness
- dark urine, or pale stool
- fewer than 6 wet diapers a day from day 5

Have your baby checked again if the color lasts beyond 14 days.

> **Call emergency services** if your baby is floppy, is very hard to wake, or has a high-pitched cry.
`,
};
