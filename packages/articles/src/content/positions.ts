import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const POSITIONS: Article = {
  id: 'positions',
  title: 'Five ways to hold your baby for a feed',
  topic: 'latch',
  summary: 'Find a hold that suits your body, your birth and the time of night.',
  keywords: [
    'positions',
    'cradle',
    'cross-cradle',
    'football',
    'rugby',
    'side-lying',
    'laid-back',
    'c-section',
    'cesarean',
  ],
  suggestedAge: null,
  sources: [SOURCES.nhsPositions, SOURCES.wicLatch, SOURCES.cdcNewbornBasics, SOURCES.aapSafeSleep],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
There is no single correct position. A good one is any hold in which you are comfortable, your baby faces you with ear, shoulder and hip in a line, and the feed doesn’t hurt. If you already have one that works, you don’t need the other four.

## Which one to try

| If you want | Try |
| --- | --- |
| Help guiding a newborn | Cross-cradle |
| No pressure on a cesarean scar | Football or side-lying |
| A gentler flow of milk | Laid-back |
| A simple everyday hold | Cradle |

## The five holds

**Cradle.** Lay your baby across your lap, facing you. Their head rests on your forearm, on the same side as the breast you are using. This hold can press on a cesarean scar.

**Cross-cradle.** Start the same way, but swap arms. For the left breast, your right arm runs along your baby’s back and your hand supports the neck and shoulders. Your left hand is free to hold your breast.

**Football.** Tuck your baby under your arm, beside your hip, with their feet pointing behind you. A pillow can take the weight. It also suits large breasts and twins.

**Laid-back.** Lean back, well supported but not flat, and lay your baby on your chest, tummy down. Keep their face where you can see it, and give them time to find the nipple.

**Side-lying.** Lie on your sides, face to face. Keep pillows and covers away from your baby’s head. If you put a rolled blanket behind their back, take it away after the feed.

> **Comfortable holds make it easy to doze off.** If you feel sleepy, stay off sofas and armchairs. After the feed, put your baby on their back in their own crib.

## Whichever you choose

1. Support your own back and arms first.
2. Bring your baby close, with their whole body turned toward you.
3. Line up their nose with your nipple.
4. Wait for a wide mouth, then bring them on chin first.
5. Check yourself a minute later. If your shoulders have crept up, let them down.

A new hold feels clumsy the first time. Try it in daylight, when your baby is calm and someone can pass you a pillow.

## When to get help

See a lactation consultant if feeds hurt in every position, your nipple comes out flattened, or your baby keeps slipping off. Small changes are much easier to spot from the outside.

Call your baby’s doctor now if your baby won’t feed or you don’t hear swallowing.
`,
};
