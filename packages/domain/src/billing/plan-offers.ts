import type { Plan } from './plans';

/** What one period of a product costs in the buyer's store. */
export interface StorePrice {
  productId: string;
  /** Formatted by the store. */
  displayPrice: string;
  amount: number | null;
  /** An ISO 4217 code. */
  currency: string;
}

export interface PlanOffer extends Plan {
  displayPrice: string;
  /** "every month" or "$15.00 a month". */
  priceDetail: string;
  /** "$19.99 a month" or "$44.99 every 3 months". */
  billingTerms: string;
}

function formatPriceDetail({ monthCount }: Plan, price: StorePrice, locale: string): string {
  if (monthCount === 1) {
    return 'every month';
  }
  // Intl.NumberFormat throws on a malformed currency code.
  if (price.amount === null || !/^[A-Z]{3}$/.test(price.currency)) {
    return `every ${monthCount} months`;
  }
  const priceFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: price.currency,
  });
  return `${priceFormat.format(price.amount / monthCount)} a month`;
}

/** Leaves out a plan that has no price, because the store does not sell it to this buyer. */
export function buildPlanOffers(plans: Plan[], prices: StorePrice[], locale: string): PlanOffer[] {
  return plans.flatMap((plan) => {
    const price = prices.find(({ productId }) => productId === plan.productId);
    if (price === undefined) {
      return [];
    }
    const period = plan.monthCount === 1 ? 'a month' : `every ${plan.monthCount} months`;
    return {
      ...plan,
      displayPrice: price.displayPrice,
      priceDetail: formatPriceDetail(plan, price, locale),
      billingTerms: `${price.displayPrice} ${period}`,
    };
  });
}
