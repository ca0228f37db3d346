import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const PACED_BOTTLE_FEEDING: Article = {
  id: 'paced-bottle-feeding',
  title: 'Paced bottle feeding',
  topic: 'bottles',
  summary: 'Hold the bottle level and let your baby set the speed.',
  keywords: [
    'pace',
    'responsive feeding',
    'slow flow',
    'teat',
    'gulping',
    'overfeeding',
    'caregiver',
  ],
  suggestedAge: { minDays: 105, maxDays: 149 },
  sources: [
    SOURCES.nhsResponsiveBottle,
    SOURCES.nhsClusterFeeding,
    SOURCES.cdcBottleFeeding,
    SOURCES.cdcHungerSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Paced feeding means holding your baby fairly upright, keeping the bottle level, and pausing whenever your baby asks. The milk comes more slowly, so your baby has time to breathe, rest and notice that they are full.

It works the same way with breast milk or formula, and anyone who feeds your baby can learn it.

## Step by step

1. **Start with hunger signs.** Look for hands to the mouth, lip smacking or turning toward you.
2. **Hold your baby close and half upright,** with the head and neck supported, where you can see each other’s faces.
3. **Invite, then wait.** Stroke the top lip with the bottle’s nipple, and let your baby open wide and take it in.
4. **Keep the bottle level** with the floor, rather than pointing it down into the mouth.
5. **Pause when your baby asks.** Lower the bottle or ease it out, and offer it again when they look ready.
6. **Stop when your baby is done,** even if there is milk left.

Switch the arm you hold your baby in from one feed to the next, just as you would switch breasts.

## What your baby is telling you

| You see | It may mean |
| --- | --- |
| Fingers or toes spread wide | I need a break |
| Milk spilling from the mouth | This is too fast |
| Sucking stops | Give me a moment |
| Pushing the bottle away | Pause, or stop |
| Closed mouth, relaxed hands | I’ve had enough |

A slow-flow nipple and a feed of about 10 to 20 minutes are common suggestions. Treat the time as a rough guide. Your baby’s signals matter more than the clock.

## Handing it over

A partner, grandparent or sitter may have learned that a good feed is an empty bottle. Showing them once usually works better than explaining. If it hurts to see pumped milk left over, start with a smaller bottle and keep a little more ready in the fridge.

> **Always hold the bottle yourself.** Never prop it up, put your baby to bed with it, or add cereal to it.

## When to get help

Talk to your baby’s doctor or a lactation consultant if your baby often coughs, gulps or gets upset even with slow, paced feeds, or if you are worried about weight gain.

Call the doctor now if your baby refuses feeds, vomits again and again, or has fewer than 6 wet diapers a day from day 5. Blue lips or a struggle to breathe is an emergency: call emergency services.
`,
};
