import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const PUMPING_AT_WORK: Article = {
  id: 'pumping-at-work',
  title: 'Pumping through a workday',
  topic: 'work',
  summary: 'When to pump, what to pack, and what to do when the day goes sideways.',
  keywords: [
    'pumping at work',
    'office',
    'shift',
    'schedule',
    'pump bag',
    'missed session',
    'commute',
    'travel',
  ],
  suggestedAge: null,
  sources: [SOURCES.cdcPumping, SOURCES.cdcWorkplace, SOURCES.cdcMaternalWarningSigns],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
While you are apart, pump **about as often as your baby feeds**. For many people, that is roughly every 3 hours at first. Keeping that rhythm tells your body to go on making the same amount, and keeps you comfortable.

## One way a day can look

This is only an example. Move the times to fit your shift and your baby.

| Time | What happens |
| --- | --- |
| 7 a.m. | Nurse before you leave |
| 10 a.m. | Pump |
| 1 p.m. | Pump, and eat lunch |
| 4 p.m. | Pump |
| Evening and night | Nurse on cue |

Put the breaks in your calendar, with time for setting up and washing. They are easier to protect when other people can see them.

## What to pack

- the pump and its charger
- clean parts, with a spare set if you have one
- bottles or milk bags, with lids and labels
- a cooler and frozen ice packs
- breast pads and a spare top
- water and something to eat

## At each break

1. **Wash your hands** and set up.
2. **Give yourself a minute to switch off.** A slow breath, or a photo of your baby, may help.
3. **Label the milk** with your name and the date.
4. **Chill it.** Labeled milk can go in a shared food fridge. It also keeps for up to 24 hours in a cooler with frozen ice packs.
5. **Clean the parts after every use.** If there is no time or no sink, bring a clean kit for each session and wash them all at home.

At home, use the milk or move it to the fridge or freezer.

## When the day goes sideways

**You missed a session.** Pump as soon as you can, even briefly, and carry on as usual. Supply follows your pattern over many days.

**You forgot a part.** Hand express into a clean container. It is worth practicing once at home.

**You pump less than your baby drinks.** Add a session, check your flange fit, and ask the caregiver to pace the bottles. If there is still a gap, your baby’s doctor can help you decide how to fill it.

## When to get help

Talk to a lactation consultant if your daily total keeps falling or pumping hurts. Call your doctor if a tender, red or darkened area of the breast gets worse, or is no better in 24 hours.

> **Leave work and get medical care** if you have a temperature of 100.4 °F (38 °C) or more.
`,
};
