import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const NIGHT_FEEDS: Article = {
  id: 'night-feeds',
  title: 'Safer night feeds when you’re exhausted',
  topic: 'parent-health',
  summary: 'Plan for the feed when you can’t keep your eyes open.',
  keywords: [
    'safe sleep',
    'falling asleep',
    'tired',
    'bed-sharing',
    'co-sleeping',
    'SIDS',
    'crib',
    'pacifier',
    'night waking',
  ],
  suggestedAge: { minDays: 35, maxDays: 41 },
  sources: [
    SOURCES.aapSafeSleep,
    SOURCES.nhsSleep,
    SOURCES.cdcWhatToExpect,
    SOURCES.cdcMaternalWarningSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
If there is any chance that you will doze off, **don’t feed on a sofa or in an armchair**. Falling asleep there with a baby is especially dangerous. A bed cleared of pillows and covers is less risky. Move your baby back to their own crib after the feed, or as soon as you wake.

Being this tired is no failure. It helps to plan for it before the night begins.

## Before you go to bed

1. **Put the crib or bassinet next to your bed.** Share a room for the first 6 months, for naps as well as nights.
2. **Clear the place where you will feed.** Move pillows and loose covers well away.
3. **Put everything in reach:** water, diapers, wipes and a dim light.
4. **Arrange a backup.** Set an alarm when a feed starts, or ask another adult to stay awake with you.

## After each feed

Put your baby down:

- on their back, for every sleep
- on a firm, flat, level surface
- with no pillows, toys or loose bedding
- dressed so that they won’t overheat

The same goes for babies with reflux. A pacifier at sleep times lowers the risk of sudden infant death, and it can wait until breastfeeding is going well.

## What about sharing a bed?

The American Academy of Pediatrics advises against ever sleeping with your baby. Clearing the bed is a precaution in case you fall asleep by accident.

> **Some situations make bed-sharing far more dangerous:** after alcohol, drugs or medicine that makes you drowsy, with anyone who smokes, or with a baby who is under 4 months old, was born early or weighed under 5.5 lb (2.5 kg) at birth.

If you wake up and find that you did drift off, check your baby, move them to the crib, and think about what would help tomorrow night.

## Finding a little more sleep

You may be the only one who can nurse, but anyone can change and resettle a baby. If there is another adult at home, let them do everything except the feed. If you are on your own, ask a friend to come over in the daytime so that you can lie down.

## When to get help

Tell your doctor if you keep falling asleep during feeds, can’t sleep when you get the chance, or feel low or anxious. Tiredness so overwhelming that you can’t care for yourself or your baby needs medical care right away.

> **Call emergency services** if your baby is struggling to breathe, has blue lips, is floppy, or is very hard to wake.
`,
};
