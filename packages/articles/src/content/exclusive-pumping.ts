import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const EXCLUSIVE_PUMPING: Article = {
  id: 'exclusive-pumping',
  title: 'Exclusive pumping, day to day',
  topic: 'pumping',
  summary: 'Build a supply with a pump, and a routine that you can live with.',
  keywords: [
    'exclusively pumping',
    'EP',
    'pumping schedule',
    'drop a session',
    'night pumping',
    'double pump',
    'NICU',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.nhsExpressing,
    SOURCES.cdcPumping,
    SOURCES.cdcNewbornBasics,
    SOURCES.cdcBottleFeeding,
    SOURCES.cdcMaternalWarningSigns,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
To build a supply with a pump alone, aim for **8 to 10 sessions in 24 hours**, including at least one overnight. The pump is standing in for a newborn, so it needs to ask for milk about as often as a newborn would.

You may have chosen this, or arrived here after weeks of hoping for something else. Either way, it is a lot of work, and you don’t owe anyone an explanation.

## Building your supply

1. **Start early if you can.** Hand express within the first couple of hours after birth. Hands work well for the first small amounts of colostrum.
2. **Count sessions for the day.** The gaps don’t have to be even. If one runs late, bring the next one closer.
3. **Pump both sides at once.** A double electric pump and a hands-free bra save a lot of time.
4. **Check your flange fit.** Your nipple should be centered and move freely, without pinching.
5. **Watch the daily total.** Single sessions go up and down, so compare one week with the next.

## How much will my baby need?

From 1 to 6 months, daily intake stays fairly steady, at around 25 to 27 oz (750 to 800 ml). The normal range is very wide, so this is not a target. Go by your baby’s hunger, diapers and weight, and let them stop when they are full.

## Making it livable

- Keep a spare set of parts, so that a clean one is ready at night.
- Give the washing, or a whole feed, to someone else.
- Set up one spot with a charger, water, snacks and labels.
- Hold your baby skin to skin for some bottles. That closeness is yours too.

## Dropping a session

Once your supply is steady and meets your baby’s needs, you may be able to pump less often. People differ a great deal here. Shorten one session gradually, then watch your daily total before you change anything else. If it falls further than you want, add the session back.

Trading some milk for more sleep, and making up the difference with formula, is also a choice that you can talk over with your baby’s doctor.

## When to get help

See a lactation consultant if pumping hurts, your daily total keeps falling, or you would like to try nursing. Tell your doctor if the routine is wearing down your mood.

> **Get medical care right away** if you have a temperature of 100.4 °F (38 °C) or more. Call your baby’s doctor now for fewer than 6 wet diapers a day from day 5.
`,
};
