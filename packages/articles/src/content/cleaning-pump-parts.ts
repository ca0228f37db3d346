import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const CLEANING_PUMP_PARTS: Article = {
  id: 'cleaning-pump-parts',
  title: 'Keeping pump parts clean',
  topic: 'pumping',
  summary: 'Wash after every use, air-dry fully, and sanitize once a day.',
  keywords: [
    'wash',
    'cleaning',
    'sanitize',
    'sterilize',
    'dishwasher',
    'boil',
    'steam',
    'tubing',
    'mold',
  ],
  suggestedAge: null,
  sources: [
    SOURCES.lllPumpCleaning,
    SOURCES.wicPumping,
    SOURCES.cdcWorkplace,
    SOURCES.aapFever,
    SOURCES.nhsSeriousIllness,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Wash every part that touches your breast or your milk **after each use**, and let it air-dry completely. Sanitize the parts once a day as well, especially if your baby is under 3 months old, was born early or has a weakened immune system.

It is the dullest part of pumping. It is also the part that someone else can do from start to finish, so feel free to hand them this page.

## After each session

1. **Put the milk away first.** Cap it, label it with the date, and chill it.
2. **Take the kit apart.** Separate the flanges, valves, membranes, connectors and bottles. Milk hides in the small pieces.
3. **Rinse** each piece under running water.
4. **Wash in hot, soapy water.** Use a basin that you keep just for feeding things, rather than the sink itself.
5. **Rinse again** to remove the soap.
6. **Air-dry on a clean surface.** Don’t rub the parts with a dish towel. Put them away only when they are fully dry.

A dishwasher can do the washing instead, if your pump’s manual says that the parts can go in it. Wash your hands for 20 seconds before you handle clean parts.

## Once a day

Sanitizing comes after washing and doesn’t replace it. Choose one method that the maker allows.

| Method | How |
| --- | --- |
| Boiling | Cover the parts with water and boil for 5 minutes |
| Steam | Follow the directions on the bag or the machine |
| Dishwasher | Use a hot cycle with heated drying |

Set a timer when you boil parts. A pot is easy to forget on very little sleep.

This is the usual US routine. Some countries advise sterilizing after every use.

## Making it easier

A second set of parts lets you start the night with a clean kit waiting. At work, spare kits or microwave steam bags can help when time is short. Carry clean and used parts in separate, sealed bags.

> **Look at the tubing before you pump.** If you see mold, replace the tubing.

## When to get help

If your baby is in the hospital, was born early or is ill, ask the care team for their cleaning routine and follow that one. Contact the pump’s maker about cracked or warped parts.

Call the doctor right away if your baby refuses feeds, is unusually listless, or is under 3 months old with a temperature of 100.4 °F (38 °C) or more.
`,
};
