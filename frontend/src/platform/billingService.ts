import type { Entitlement } from '@coach/engine/records'

export interface BillingOffer {
  id: string
  name: string
  days: number
  /** As the store words it, with its currency. */
  price: string
}

export type Purchase =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; message: string }

/** What the app needs from a store's billing. Only `purchase` never rejects: it reports its failure. */
export interface BillingService {
  getOffers(): Promise<BillingOffer[]>
  purchase(offerId: string): Promise<Purchase>
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
}
