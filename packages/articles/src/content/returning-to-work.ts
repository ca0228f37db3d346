import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const RETURNING_TO_WORK: Article = {
  id: 'returning-to-work',
  title: 'Getting ready to go back to work',
  topic: 'work',
  summary: 'A few weeks of small steps, and one conversation with your employer.',
  keywords: [
    'returning to work',
    'job',
    'maternity leave',
    'employer',
    'PUMP Act',
    'rights',
    'freezer stash',
    'daycare',
    'child care',
  ],
  suggestedAge: { minDays: 77, maxDays: 104 },
  sources: [
    SOURCES.cdcWorkplace,
    SOURCES.cdcPumping,
    SOURCES.cdcBottleFeeding,
    SOURCES.owhDepression,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Start **a few weeks ahead**. Get used to your pump, freeze a little milk, let your baby practice with a bottle, and agree with your employer on where and when you will pump.

You don’t need a full freezer. Once you are back, what you pump on one workday can feed your baby on the next. The milk you save now is for the first day, plus some spare.

## A simple plan

1. **Add one pumping session a day.** Mornings often give the most. Small amounts add up.
2. **Freeze it in small portions** of 2 to 4 oz (60 to 120 ml), each labeled with the date.
3. **Practice with a bottle.** Your baby may take it more easily from someone else.
4. **Talk to your employer** before your first day.
5. **Do a trial run.** Leave your baby with their caregiver for a few hours, and pump while you are away.

## Your rights in the US

The PUMP Act gives most employees, for a year after the birth:

- reasonable break time to pump
- a private space that is not a bathroom

Your state’s law may give you more. Outside the US, check your own country’s rules.

## What to ask your employer

Settle four things: the space, the times, where you can store milk, and where you can wash parts. If the conversation feels awkward, a short message does the job:

*I’ll be pumping when I come back, and I expect to need a break about every 3 hours at first. Could we agree on a private room, and somewhere to keep milk and wash parts?*

## What to tell the caregiver

Share your baby’s usual feeding pattern and hunger signs. Show them paced bottle feeding, and let them know that it is fine for milk to be left in the bottle. Ask how they want bottles labeled, and ask them to note what your baby drinks.

When you are together, you can keep nursing as you do now.

## When to get help

A lactation consultant can help with bottle refusal, painful pumping, or a plan for shifts and travel. If you are refused time or space, put your request in writing and take it to human resources, your union or the labor department.

Going back can bring grief, relief, or both before lunch. If sadness or anxiety lasts more than 2 weeks, or you think that you may be depressed, call your doctor.

> **Thoughts of harming yourself or your baby need care right now.** In the US, call or text 988, or call 911.
`,
};
