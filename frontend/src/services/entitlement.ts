import type { Entitlement } from '@coach/engine/records'
import type { EntitlementServer } from '../platform/billingLocal'
import type { BillingOffer } from '../platform/billingService'
import { api } from './client'

export const entitlementServer: EntitlementServer = {
  offers: async () => (await api.get<BillingOffer[]>('/entitlement/offers')).data,
  read: async () => (await api.get<Entitlement>('/entitlement')).data,
  purchase: async (offerId) => (await api.post<Entitlement>('/entitlement/purchase', { offerId })).data,
  restore: async () => (await api.post<Entitlement>('/entitlement/restore', {})).data,
  expire: async () => (await api.post<Entitlement>('/entitlement/expire', {})).data,
}
