import { z } from 'zod';
import type { Database } from '../ports/database.ts';
import { createPreference } from '../storage/preferences.ts';
import type { EntitlementService } from './entitlements.ts';

const PLANS = [
  { productId: 'yearly', title: 'Yearly', price: '$19.99', period: 'P1Y' },
  { productId: 'monthly', title: 'Monthly', price: '$3.99', period: 'P1M' },
];

/** A test store: it charges nothing, and remembers its purchase on the device. */
export function createLocalEntitlementService(database: Database): EntitlementService {
  const bought = createPreference(database, 'testStorePurchase', z.string());
  return {
    getPlans: async () => PLANS,
    async purchase(productId) {
      await bought.set(productId);
      return 'purchased';
    },
    // `getEntitlement` reads the purchase itself, so there is nothing to fetch.
    restore: async () => undefined,
    async getEntitlement() {
      const productId = await bought.get();
      return { active: productId !== null, productId, expiresAt: null };
    },
  };
}
