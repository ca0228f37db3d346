import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const SORE_NIPPLES: Article = {
  id: 'sore-nipples',
  title: 'Sore nipples: what helps',
  topic: 'breast-pain',
  summary: 'Check the latch first, look after the skin, and don’t wait it out alone.',
  keywords: [
    'sore nipple',
    'nipple pain',
    'cracked',
    'bleeding',
    'hurts',
    'painful',
    'blister',
    'bleb',
    'vasospasm',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.cdcWhatToExpect,
    SOURCES.owhChallenges,
    SOURCES.wicLatch,
    SOURCES.fdaPump,
    SOURCES.cdcMaternalWarningSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
The first thing to check is the latch. Some tenderness is common in the early weeks, but a well-latched feed should not hurt. If your nipple comes out flattened, or you find yourself dreading the next feed, something needs adjusting, and you deserve help with it.

## At the next feed

1. **Start before your baby is frantic.** Offer at the first lip smacks, and begin on the side that hurts less.
2. **Wait for a wide mouth.** Aim your nipple just above the top lip, and bring your baby on chin first.
3. **Start again if it pinches.** Slide a clean finger into the corner of the mouth to break the suction before you take your baby off.
4. **Try a different hold.** It moves the pressure away from the sorest spot.
5. **Look at your nipple afterward.** It should be its usual shape, not creased or flattened.

## Between feeds

Keep cracked skin moist rather than letting it dry out. With clean hands, express a few drops of milk and smooth them over the nipple. Wear something soft that doesn’t rub or squeeze.

It is tempting to put the next feed off. Unfortunately, waiting can make the pain worse and lower your supply. If you can’t face nursing on one side, hand express or pump gently at the usual time and give your baby that milk.

If you pump, check that your nipple is centered in the flange, the funnel that sits on your breast, and isn’t being pinched or rubbed.

## When the latch isn’t the reason

Being told that the latch “looks fine” is no help when it still hurts. Other causes include:

- tongue-tie, which limits how your baby’s tongue moves
- an infection
- eczema
- a spasm of the blood vessels in the nipple
- a milk bleb, a small spot on the tip of the nipple

These need different treatments, so it is worth having someone look instead of guessing with one cream after another.

## When to get help

Contact a lactation consultant or your doctor if the skin is cracked or bleeding, or if tenderness isn’t improving over 1 to 2 weeks. You don’t have to wait that long. Pain that makes you want to stop is reason enough to ask today.

A baby can swallow blood from a cracked nipple. If you see red in a diaper, still call your baby’s doctor right away.

> **Get medical care right away** if you have a temperature of 100.4 °F (38 °C) or more.
`,
};
