import type { Article } from '@baby-tracker/domain';

import { SOURCES } from '../sources';

export const OVERSUPPLY: Article = {
  id: 'oversupply',
  title: 'When milk comes too fast',
  topic: 'supply',
  summary: 'Lean back, allow breaks, and ease off extra pumping slowly.',
  keywords: [
    'oversupply',
    'too much milk',
    'fast let-down',
    'forceful letdown',
    'leaking',
    'coughing',
    'spit-up',
    'gas',
  ],
  suggestedAge: null,
  sources: [SOURCES.lllOversupply, SOURCES.cdcNewbornBasics, SOURCES.cdcMaternalWarningSigns],
  updatedAt: Date.parse('2027-01-08'),
  bodyMarkdown: `
If your baby coughs, gulps or pulls away when your milk starts to flow, try feeding while you **lean back**, and let your baby take breaks. If you also pump more than your baby drinks, cutting back slowly can help your supply settle.

People may tell you that plenty of milk is a nice problem to have. It doesn’t feel that way with a soaked shirt and an upset baby.

## What you might notice

| In your baby | In you |
| --- | --- |
| Coughing or gulping as milk starts | A forceful spray |
| Pulling off, arching or clamping | Heavy leaking |
| Gas and large spit-ups | Breasts that never feel soft |
| Green or explosive stools | Repeated blocked ducts or mastitis |

One sign alone says little. Several of them also appear with reflux or an allergy, so have your baby checked before you try to lower your supply. Fullness in the first week is more often ordinary engorgement.

## Making feeds calmer

1. **Recline.** Lay your baby on your chest, so that milk isn’t flowing downhill. Lying on your side can help too.
2. **Let the first rush pass.** That rush is called let-down. If your baby comes off, catch the spray in a cloth and offer again when it slows.
3. **Leave room to pull away.** Support the neck and shoulders without holding your baby’s head against the breast.
4. **Take breaks.** Sit your baby up for a breath and a burp, then continue if they want more.

## Helping supply settle

Your breasts replace the milk that is removed. Pumping until you feel empty brings relief now and orders more milk for later.

If you pump on top of full breastfeeding, shorten those sessions a little at a time instead of stopping all at once. When you are uncomfortably full, express only enough to take the edge off. A wrapped cold pack between feeds can be soothing.

You may read about block feeding, which means using one breast for several hours. It does lower supply, so try it only with a lactation consultant’s guidance.

## When to get help

Talk to a lactation consultant if feeds are still a struggle, or if sore, firm areas keep coming back. Tell your own doctor too, since an overactive thyroid can play a part. Call your baby’s doctor now for blood in the stool, repeated vomiting or refusing feeds.

> **Get medical care right away** if you have a temperature of 100.4 °F (38 °C) or more. If your baby has blue lips or struggles to breathe, call emergency services.
`,
};
