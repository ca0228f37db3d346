import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const ENGORGEMENT: Article = {
  id: 'engorgement',
  title: 'Relief for full, hard breasts',
  topic: 'breast-pain',
  summary: 'Feed often, soften before latching, and use cold in between.',
  keywords: [
    'engorgement',
    'engorged',
    'swollen',
    'milk coming in',
    'hand expression',
    'reverse pressure softening',
  ],
  suggestedAge: { minDays: 2, maxDays: 3 },
  sources: [
    SOURCES.cdcWhatToExpect,
    SOURCES.nhsHandExpression,
    SOURCES.cdcFeedingFrequency,
    SOURCES.cdcMaternalWarningSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Feed your baby often, soften the area around the nipple before you latch, and use a wrapped cold pack between feeds. Large, firm, warm breasts in the first week are usually engorgement. It typically starts on days 3 to 5, and tends to ease within **12 to 48 hours** once your baby is feeding well.

It can be startling to wake up to. This is not how breastfeeding will always feel.

## Before a feed

A very full breast is hard for a small mouth to hold. Either of these can soften the areola, the darker skin around your nipple.

**Press gently inward.** Place your fingertips in a ring around the base of the nipple, and press toward your chest for about a minute. Then offer the breast straight away. This is called reverse pressure softening.

**Or express a little by hand:**

1. Wash your hands and get comfortable.
2. Make a C with your thumb and fingers, a little over an inch (3 cm) back from the base of the nipple.
3. Press back toward your chest, then squeeze for a few seconds without sliding over the skin.
4. Let go, and repeat in a steady rhythm. Drops come first.
5. Stop when the areola is soft enough for your baby to latch.

## During and after

- **Feed 8 to 12 times in 24 hours,** including at night. Wake your baby if you need to.
- **Listen for swallowing.** It tells you that milk is moving.
- **Cool the breast afterward.** Wrap a cold pack or a bag of frozen peas in a cloth, and hold it on for about 10 minutes.
- **Wear a bra that supports without squeezing.**

## What to skip

Try not to pump until you are empty. Your body reads that as a request for more milk, and the fullness comes back. Go easy on rubbing, too: swollen tissue needs a gentle touch.

It is different if your baby isn’t nursing, or if you pump instead of nursing. Then express as often as your baby would feed.

## When to get help

Get help at once if your baby can’t latch or has too few wet diapers. From day 5, that means fewer than 6 a day.

Call your doctor or midwife today if the fullness isn’t easing after 2 days, or if one area becomes tender and red or darker than the skin around it. That can be mastitis.

> **Get medical care right away** if you have chills or a temperature of 100.4 °F (38 °C) or more.
`,
};
