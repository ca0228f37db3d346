import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const DEEPER_LATCH: Article = {
  id: 'deeper-latch',
  title: 'Getting a deeper latch',
  topic: 'latch',
  summary: 'Wait for a wide mouth, then bring your baby on chin first.',
  keywords: [
    'shallow latch',
    'latching',
    'attachment',
    'won’t latch',
    'clicking',
    'pinching',
    'tongue-tie',
  ],
  suggestedAge: { minDays: 7, maxDays: 13 },
  sources: [
    SOURCES.wicLatch,
    SOURCES.cdcNewbornBasics,
    SOURCES.cdcWhatToExpect,
    SOURCES.owhChallenges,
    SOURCES.nhsPositions,
    SOURCES.nhsSupply,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
A deep latch comes from two things: waiting for a really wide mouth, and bringing your baby to the breast chin first. Your baby then takes a mouthful of breast instead of just the nipple, which is easier on you and gets them more milk.

You are both learning this. Needing several tries at one feed is part of learning.

## Step by step

1. **Settle yourself first.** Support your back and let your shoulders drop. Your baby comes to you, so there is no need to lean forward.
2. **Turn your baby toward you,** tummy to tummy, with ear, shoulder and hip in one line.
3. **Brush your nipple against the lips,** then aim it just above the top lip.
4. **Wait for the wide mouth.** Think of a yawn. This is the hardest step when you are tired, and the one that matters most.
5. **Bring your baby in, chin first.** The lower lip should land well away from the base of your nipple.

## How to tell

| Check | Deep latch | Shallow latch |
| --- | --- | --- |
| Mouth | Wide, over the areola | On the nipple only |
| Lips | Turned out | Curled in |
| Sound | Regular swallows | Clicking |
| Feeling | No pain | Pinching or pain |
| Nipple afterward | Its usual shape | Flattened or misshapen |

The areola is the darker skin around your nipple. It is hard to see much from above, so go by how the feed feels and sounds, too.

## If it hurts, start again

You don’t have to sit through a painful feed. Slip a clean finger into the corner of your baby’s mouth to break the suction, ease them off, and try once more.

If you are both getting upset, take a short break. Find somewhere quiet, hold your baby skin to skin on your chest, and let them lead the way back to the breast. Next time, try offering at the first hunger signs, such as hands to the mouth or lip smacking. Crying is a late sign, and it makes everything harder.

## When to get help

Ask a lactation consultant or your baby’s doctor to watch a feed if:

- feeds keep hurting, or your nipples are cracked
- your baby keeps slipping off or clicking
- you have tried these steps and nothing changes

Sometimes technique isn’t the problem. Tongue-tie, a short strip of tissue under the tongue, can get in the way of a good latch.

> **Call your baby’s doctor now** if your baby won’t feed, you don’t see or hear swallowing, or there are fewer than 6 wet diapers a day from day 5.
`,
};
