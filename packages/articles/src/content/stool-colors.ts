import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const STOOL_COLORS: Article = {
  id: 'stool-colors',
  title: 'What the colors in a diaper mean',
  topic: 'first-days',
  summary: 'Yellow, green and brown are usual. Red, pale or late black needs a call.',
  keywords: [
    'poop',
    'poo',
    'stool color',
    'meconium',
    'green poop',
    'blood',
    'brick dust',
    'urine',
    'constipation',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.cdcNewbornBasics,
    SOURCES.nhsJaundice,
    SOURCES.aapDehydration,
    SOURCES.nhsFever,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
A breastfed baby’s poop starts out black, passes through greenish brown, and turns yellow during the first week. After that, yellow, green and brown are all ordinary. Three colors need a doctor: **red**, **white or very pale**, and **black after the first few days**.

## Color by color

| Color | When | What to do |
| --- | --- | --- |
| Black or dark green | First days | Expected |
| Greenish brown | Days 3 to 4 | Expected |
| Yellow, seedy | From the first week | Expected |
| Green or brown | After that | Expected |
| Black | Day 5 or later | Call now |
| Red or bloody | Any age | Call now |
| White, gray or very pale | Any age | Call today |

The first dark stool is called meconium. The change to yellow is one of the signs that milk is going in, which is why stool that is still black on day 5 deserves a call.

## How many to expect

From day 2 through the first week, look for at least 3 dirty diapers a day. Up to about 6 weeks, there may be 6 or more. After that, many babies slow down, and several days between soft stools can be normal.

Wet diapers matter too: at least 6 a day by day 5. A pink or orange mark like brick dust can be normal in the first days. Call if it keeps appearing, or if urine is dark from day 5.

## If a diaper surprises you

1. **Turn on a bright light.** A night-light makes colors hard to judge.
2. **Take a photo.** It is easier to show a color than to describe it.
3. **Keep the diaper** in a sealed bag, in case the doctor wants a sample.
4. **Log the color and time,** with a note on how your baby is feeding.
5. **Call if you are unsure.** Doctors’ offices answer diaper questions all day long.

## When to get help

> **Call your baby’s doctor right away** for red or bloody stool, or black stool from day 5 on or after it had already changed color. Call the same day for white, gray or very pale stool, even if your baby seems fine.

Red sometimes turns out to be blood swallowed from a cracked nipple, but let the doctor decide that. Pale stool can point to a liver problem, so it should not wait for the next checkup.

Also call if a baby between 4 days and 6 weeks old goes 24 hours without a dirty diaper. Call right away if a baby under 3 months goes 8 hours without a wet one.
`,
};
