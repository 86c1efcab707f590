import { expect, test, vi } from 'vitest'
import { LocalBilling } from './billingLocal'

const PREMIUM = { userId: 'athlete', premium: true, expiresAt: null }

test.each(['cancelled', 'failed'])(
  'a purchase simulated as %s grants nothing, and the next goes through',
  async (outcome) => {
    const purchase = vi.fn(async () => PREMIUM)
    const billing = new LocalBilling({ purchase } as never)
    billing.nextOutcome = outcome as never
    expect(await billing.purchase('monthly')).toMatchObject({ outcome })
    expect(purchase).not.toHaveBeenCalled()
    expect(await billing.purchase('monthly')).toEqual({ outcome: 'purchased', entitlement: PREMIUM })
  },
)

test('a purchase without a server fails with the reason', async () => {
  const billing = new LocalBilling({ purchase: () => Promise.reject(new Error('offline')) } as never)
  expect(await billing.purchase('monthly')).toEqual({
    outcome: 'failed',
    message: expect.stringContaining('cannot be reached'),
  })
})
