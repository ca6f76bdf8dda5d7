import { entitlementSchema, type Entitlement } from '../model/entitlement.ts';
import type { Database } from '../ports/database.ts';
import type { StoreProduct } from '../ports/store.ts';
import { createPreference } from '../storage/preferences.ts';

const OFFLINE_WINDOW_MS = 72 * 60 * 60 * 1000;

export type Standing = Omit<Entitlement, 'checkedAt'>;

export interface EntitlementService {
  getPlans(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled' | 'refused' | 'pending'>;
  restore(): Promise<void>;
  getEntitlement(): Promise<Standing>;
}

/** A check from the future means that the clock was turned back, and counts for nothing. */
export function isValidAt(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.active) return false;
  const age = now - Date.parse(entitlement.checkedAt);
  return age >= 0 && age <= OFFLINE_WINDOW_MS;
}

/** The service's last answer, kept for use offline. */
export function createEntitlements(database: Database, service: EntitlementService, now = Date.now) {
  const cache = createPreference(database, 'entitlement', entitlementSchema);

  /** An unreachable service leaves the kept answer as it is. */
  async function refresh(): Promise<boolean> {
    const standing = await service.getEntitlement().catch(() => null);
    if (standing) await cache.set({ ...standing, checkedAt: new Date(now()).toISOString() });
    return isValidAt(await cache.get(), now());
  }

  return { refresh, isActive: async () => isValidAt(await cache.get(), now()) || refresh() };
}
