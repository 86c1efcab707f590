import { entitlementSchema } from '@coach/engine/records'
import { z } from 'zod'
import { HttpError } from '../http/errors'
import { route } from '../http/route'
import type { Services } from '../services'
import { daysAfter } from '../time'

const price = 'Free test purchase'
const OFFERS = {
  monthly: { id: 'monthly', name: 'Monthly', days: 30, price },
  yearly: { id: 'yearly', name: 'Yearly', days: 365, price },
}

function requireLocalBilling({ settings }: Services): void {
  if (settings.billing !== 'local') throw new HttpError(403, 'This server does not take test purchases.')
}

export const getEntitlement = route({
  method: 'GET',
  path: '/entitlement',
  summary: 'Whether the athlete has Premium, and until when',
  answer: entitlementSchema,
  handle: async (call) => (await call.read()).state.entitlement,
})

export const listOffers = route({
  method: 'GET',
  path: '/entitlement/offers',
  summary: 'What can be bought. Empty unless the server takes test purchases',
  answer: z.array(z.object({ id: z.string(), name: z.string(), days: z.number(), price: z.string() })),
  handle: async ({ services }) => (services.settings.billing === 'local' ? Object.values(OFFERS) : []),
})

export const purchase = route({
  method: 'POST',
  path: '/entitlement/purchase',
  summary: 'Make a test purchase. No money is charged',
  body: z.object({
    offerId: z.enum(['monthly', 'yearly'], { error: 'Choose an offer: monthly or yearly.' }),
  }),
  answer: entitlementSchema,
  async handle(call) {
    requireLocalBilling(call.services)
    const { state } = await call.commit('entitlementChanged', ({ entitlement: held }, { now }) => {
      const bought = daysAfter(now, OFFERS[call.body.offerId].days)
      // Buying a month never cuts a year short.
      const isLonger = held.premium && (held.expiresAt === null || held.expiresAt > bought)
      return { premium: true, expiresAt: isLonger ? held.expiresAt : bought }
    })
    return state.entitlement
  },
})

export const restorePurchases = route({
  ...getEntitlement,
  method: 'POST',
  path: '/entitlement/restore',
  summary: 'Restore purchases. They belong to the account, so this gives what it holds',
})

export const expireEntitlement = route({
  method: 'POST',
  path: '/entitlement/expire',
  summary: 'End a test subscription now',
  answer: entitlementSchema,
  async handle(call) {
    requireLocalBilling(call.services)
    const { state } = await call.commit('entitlementChanged', (_state, { now }) => ({
      premium: false,
      expiresAt: now,
    }))
    return state.entitlement
  },
})
