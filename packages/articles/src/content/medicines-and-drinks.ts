import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const MEDICINES_AND_DRINKS: Article = {
  id: 'medicines-and-drinks',
  title: 'Coffee, alcohol and medicines',
  topic: 'parent-health',
  summary: 'Most medicines and some coffee are fine. Alcohol takes planning.',
  keywords: [
    'caffeine',
    'wine',
    'beer',
    'pump and dump',
    'medication',
    'painkiller',
    'ibuprofen',
    'acetaminophen',
    'antibiotics',
    'cold',
  ],
  suggestedAge: null,
  sources: [SOURCES.nhsMedicines, SOURCES.nhsAlcohol, SOURCES.cdcQuestions],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
Most medicines are compatible with breastfeeding, and so is a moderate amount of coffee. With alcohol, not drinking is safest. If you do have a drink, keep it to one and wait **at least 2 hours** before you feed.

## Medicines

| Advice | Examples |
| --- | --- |
| Usually compatible | Acetaminophen, most antibiotics, asthma inhalers, treatments for postpartum depression |
| Check first | Ibuprofen, antihistamines, cold remedies, birth control |
| Not recommended | Codeine, decongestants taken by mouth, aspirin for pain, herbal remedies |

Before you take something new:

1. **Say that you are breastfeeding,** to every doctor, dentist and pharmacist.
2. **Give your baby’s age,** and mention if they were born early or are ill.
3. **Read the ingredients.** Cold and flu products often combine several medicines.
4. **Ask them to check LactMed,** a reference on individual medicines and breastfeeding.

Talk to the prescriber before you stop a medicine, or stop breastfeeding because of one. You need looking after too.

## Coffee

Common advice is to stay within 200 to 300 mg of caffeine a day. The upper figure is roughly 2 to 3 cups of coffee. Tea, cola, energy drinks and chocolate count toward it.

Newborns and babies born early clear caffeine slowly. If your baby seems fussy or sleeps poorly, try having less and see whether it helps.

## Alcohol

Up to one standard drink a day is not known to harm a baby, especially if you wait before feeding. Some countries advise drinking less and waiting longer. In the US, one drink is:

- 12 oz of beer
- 5 oz of wine
- 1.5 oz of spirits

The simplest plan is to feed just before your drink, and to have pumped milk ready in case your baby is hungry early. More drinks need a longer wait.

Pumping and throwing the milk away doesn’t clear alcohol any faster. Only time does that. And whatever you may have heard about beer, alcohol doesn’t increase supply.

> **Never share a bed or sofa with your baby after any alcohol.** If you have had a lot to drink, a sober adult needs to look after your baby.

## When to get help

If you have already taken something and are unsure about it, call a pharmacist or doctor before the next feed. Call your baby’s doctor now if your baby is unusually sleepy or feeding poorly. If cutting down on alcohol or another substance is hard, your doctor can help with that.

> **Call emergency services** if your baby is floppy, very hard to wake or struggling to breathe.
`,
};
