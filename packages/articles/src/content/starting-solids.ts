import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const STARTING_SOLIDS: Article = {
  id: 'starting-solids',
  title: 'Breastfeeding as solids begin',
  topic: 'older-babies',
  summary: 'Food starts at about six months, and milk stays the main meal.',
  keywords: [
    'solids',
    'first foods',
    'solid food',
    'puree',
    'six months',
    'allergy',
    'choking',
    'vitamin D',
  ],
  suggestedAge: { minDays: 150, maxDays: 364 },
  sources: [
    SOURCES.cdcSolids,
    SOURCES.inspqHoney,
    SOURCES.cdcFeedingFrequency,
    SOURCES.cdcHungerSigns,
    SOURCES.cdcVitaminD,
    SOURCES.whoBreastfeeding,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Most babies are ready for solid food at **about 6 months**. Milk is still their main food until their first birthday, so keep nursing on cue and let meals grow slowly alongside. Starting before 4 months is not recommended.

At first, more food may end up on the floor than in your baby. That still counts as a meal.

## Signs of being ready

Watch your baby at the table with you. They may be ready when they:

- hold their head steady
- stay upright in a seat, even if it takes some propping
- grab things and aim them at their mouth
- open up as a spoon comes near
- get some food down, instead of pushing it all back out

## The first weeks of food

1. **Keep your usual milk feeds.** There is no fixed number at this age.
2. **Start with a little soft food,** at a time when your baby is awake and cheerful.
3. **Offer one single-ingredient food at a time.** Wait 3 to 5 days before the next new one, so that you can spot a reaction.
4. **Stop when your baby does.** A closed mouth or a turned head means enough.
5. **Build up variety.** By 7 or 8 months, your baby can eat meat or other proteins, vegetables, fruit, grains, yogurt and cheese.

For most babies, the order doesn’t matter. If you use infant cereal, rotate oat, barley and multigrain instead of giving only rice. Never put cereal in a bottle. Give no honey before the first birthday, even in cooked food, because it can cause infant botulism.

Foods that can cause allergies, such as egg, fish, wheat, soy, sesame and peanut, can be introduced along with other foods, in a soft form that your baby can swallow. Ask the doctor first if your baby has severe eczema or has already reacted to a food, or if you are concerned about allergies.

> **Stay with your baby whenever they eat.** Keep them sitting upright, and avoid hard or round pieces that could cause choking.

## What happens to your milk

As your baby eats more, they may gradually nurse less, and your supply follows. If milk feeds fall away quickly, try nursing before meals.

Weight gain is naturally slower now than in the first months. Keep giving vitamin D for as long as your baby’s doctor advises.

## When to get help

Talk to your baby’s doctor if your baby shows no signs of being ready at around 6 months, keeps refusing food, or is falling across the lines of the growth chart. If your baby was born early, ask when to begin. Call right away for a rash or repeated vomiting after a food.

> **Call emergency services** if your baby is choking, struggles to breathe, has blue lips, has a swollen mouth or tongue, or goes floppy.
`,
};
