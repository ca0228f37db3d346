import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const MASTITIS: Article = {
  id: 'mastitis',
  title: 'Mastitis and blocked ducts',
  topic: 'breast-pain',
  summary: 'Feed as usual, use cold, rest, and know when to call.',
  keywords: [
    'mastitis',
    'clogged duct',
    'plugged duct',
    'lump',
    'red breast',
    'fever',
    'chills',
    'infection',
    'abscess',
  ],
  suggestedAge: null,
  sources: [SOURCES.uiowaMastitis, SOURCES.nhsMedicines, SOURCES.cdcMaternalWarningSigns],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
For a tender, swollen area in one breast: **keep feeding as usual, cool it, and rest**. Don’t massage it hard or try to pump it empty. See a doctor if it gets worse or is no better in 24 hours.

> **With a fever, don’t wait.** A temperature of 100.4 °F (38 °C) or more in the year after birth needs medical care right away.

## What is happening

Mastitis is inflammation in the breast. It ranges from a sore patch, often called a blocked or clogged duct, to an infection that needs antibiotics. Most cases are not infections.

The skin may look red, or darker than usual, and you may feel ill all over. It is common, and it doesn’t mean that you did something wrong.

## What to do now

1. **Feed on your usual pattern,** from both breasts. Don’t stop, and don’t add extra feeds. If you pump, keep to your usual sessions and amounts.
2. **Use cold.** Hold a wrapped cold pack on the area for about 10 minutes at a time.
3. **Ask about pain relief.** Acetaminophen and ibuprofen can be used while breastfeeding. Check with a pharmacist or doctor that they are right for you.
4. **Wear a supportive bra** that isn’t tight.
5. **Rest.** This is a sick day. Hand over everything that you can.
6. **Take your temperature and note the time,** so that you know when 24 hours have passed.

## The advice has changed

Friends, and many websites, may still give the older advice.

| Older advice | Newer advice |
| --- | --- |
| Apply heat | Apply cold |
| Massage the lump firmly | Handle the breast gently |
| Pump until empty | Remove only what your baby needs |

Think of it as swelling to calm, rather than a plug to force out. Extra pumping asks a sore breast to make even more milk. The evidence for probiotics is poor, so there is no need to rush out for them.

## When to get help

See a doctor the same day if:

- the pain or the color is spreading
- you are no better after 24 hours
- there is a distinct, very tender swelling, which could be an abscess

If you need antibiotics, most are compatible with breastfeeding. Tell the prescriber that you are nursing. Have any lump that doesn’t go away checked.

> **Call emergency services** if you feel faint or confused, have trouble breathing, or your heart is racing.
`,
};
