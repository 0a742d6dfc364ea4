import { z } from 'zod';

import { type Tier, TIERS } from './plans';

export const storeSchema = z.enum(['app_store', 'play_store']);
export type Store = z.infer<typeof storeSchema>;

/** The monthly subscription products. Both stores use the same IDs. */
export const PRODUCT_IDS: Record<Tier, string> = {
  tier1: 'tabayyun.tier1.monthly',
  tier2: 'tabayyun.tier2.monthly',
  tier3: 'tabayyun.tier3.monthly',
};

export function findProductTier(productId: string | undefined): Tier | null {
  return TIERS.find((tier) => PRODUCT_IDS[tier] === productId) ?? null;
}

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}
