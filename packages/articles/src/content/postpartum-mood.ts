import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const POSTPARTUM_MOOD: Article = {
  id: 'postpartum-mood',
  title: 'Baby blues, or something more?',
  topic: 'parent-health',
  summary: 'How to tell them apart, and who you can talk to tonight.',
  keywords: [
    'postpartum depression',
    'postnatal',
    'PPD',
    'anxiety',
    'sad',
    'crying',
    'overwhelmed',
    'mental health',
    'hotline',
    'suicide',
  ],
  suggestedAge: { minDays: 21, maxDays: 27 },
  sources: [
    SOURCES.owhDepression,
    SOURCES.cdcWhatToExpect,
    SOURCES.cdcMaternalWarningSigns,
    SOURCES.hrsaHotline,
    SOURCES.nhsPostpartumPsychosis,
    SOURCES.nhsMedicines,
  ],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
The baby blues start within days of birth and usually pass in a few days. Feeling sad, anxious, hopeless or far away from your baby for **more than 2 weeks** may be depression. It is common, it is not your fault, and treatment works.

> **If you have thoughts of harming yourself or your baby, get help now.** In the US, call or text 988, or call 911. Elsewhere, call your emergency number. Put your baby down in their crib, and ask someone to stay with you.

## How they differ

| Question | Baby blues | Depression |
| --- | --- | --- |
| How long? | Usually a few days | More than 2 weeks |
| What helps? | Time, rest and company | Therapy, medicine or both |

About 1 in 8 mothers report symptoms of depression. You can love your baby and still feel this way. You can also feel very little for your baby right now. That can be a symptom too, and it says nothing about what kind of parent you are.

## What you can do today

1. **Tell one person.** “I’m not feeling like myself” is enough to start with.
2. **Call your doctor or midwife.** You don’t have to wait for 2 weeks to pass, or for your next checkup.
3. **Borrow these words if you need them:** “I had a baby recently, and I’m struggling with my mood. I’d like to be seen soon.”
4. **Let someone else make the call** if it feels like too much.
5. **Ask for one specific thing,** such as a meal, or someone to hold the baby while you sleep.

## Someone to talk to tonight

In the US, you can call or text the National Maternal Mental Health Hotline at **1-833-852-6262**. It is free and open at all hours, in English and Spanish. It offers support and referrals, but it is not a crisis line.

## Treatment and breastfeeding

You can usually keep breastfeeding during treatment, including with medicine. Tell the prescriber that you are nursing. If feeding is itself part of what hurts, say that too. Your health belongs in any feeding plan.

If logging every feed is adding to your anxiety, ask your baby’s doctor what you can stop tracking.

## When to get help

Call your doctor as soon as you think that you might be depressed. You don’t need to be sure.

> **Call emergency services** for sudden confusion, extreme moods, strange beliefs, or seeing or hearing things that others don’t. These can be signs of postpartum psychosis, a rare medical emergency. A partner or friend may need to make the call.
`,
};
