import { expect, test } from 'vitest';

import { buildPlanOffers } from './plan-offers';
import { HELPLINE_PLANS } from './plans';

function buildOffers(priceOverrides = {}) {
  const price = {
    productId: 'helpline_quarterly',
    displayPrice: '$44.99',
    amount: 44.99,
    currency: 'USD',
  };
  return buildPlanOffers(HELPLINE_PLANS, [{ ...price, ...priceOverrides }], 'en-US');
}

test('a plan without a price is not offered', () => {
  expect(buildOffers().map(({ productId }) => productId)).toEqual(['helpline_quarterly']);
});

test('billingTerms states the billed amount and its period', () => {
  expect(buildOffers()[0].billingTerms).toBe('$44.99 every 3 months');
});

test('priceDetail is the monthly share in the store’s currency', () => {
  const [offer] = buildOffers({ amount: 6000, currency: 'JPY' });

  expect(offer.priceDetail).toBe('¥2,000 a month');
});

test.each([{ amount: null }, { currency: '' }])(
  'priceDetail is the period alone for %o',
  (priceOverrides) => {
    expect(buildOffers(priceOverrides)[0].priceDetail).toBe('every 3 months');
  },
);
