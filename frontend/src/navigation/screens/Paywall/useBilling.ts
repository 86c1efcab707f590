import { useEffect, useState } from 'react'
import { billing } from '../../../platform/billing'
import type { BillingOffer } from '../../../platform/billingService'
import { failureOf } from '../../../services/client'
import { useRefresh } from '../../../store/hooks'

interface Offers {
  /** Null until they have loaded. */
  offers: BillingOffer[] | null
  error: string | null
  reload: () => void
}

export function useOffers(): Offers {
  const [offers, setOffers] = useState<BillingOffer[] | null>(null)
  const [error, setError] = useState<string | null>(null)
  useEffect(() => {
    if (error === null) billing.getOffers().then(setOffers, (failure) => setError(failureOf(failure).message))
  }, [error])
  return { offers, error, reload: () => setError(null) }
}

export interface BillingNote {
  kind: 'info' | 'success' | 'error'
  text: string
}

interface BillingActions {
  isBusy: boolean
  /** How the last action ended. */
  note: BillingNote | null
  run: (action: () => Promise<BillingNote>) => Promise<void>
}

/** Runs one billing action at a time, then reloads the state, which holds the entitlement. */
export function useBillingActions(): BillingActions {
  const refresh = useRefresh()
  const [isBusy, setBusy] = useState(false)
  const [note, setNote] = useState<BillingNote | null>(null)
  const run = async (action: () => Promise<BillingNote>) => {
    if (isBusy) return
    setBusy(true)
    setNote(null)
    const ended = await action().catch((error): BillingNote => ({
      kind: 'error',
      text: failureOf(error).message,
    }))
    if (ended.kind !== 'error') await refresh()
    setNote(ended)
    setBusy(false)
  }
  return { isBusy, note, run }
}

export async function buy(offerId: string): Promise<BillingNote> {
  const purchase = await billing.purchase(offerId)
  if (purchase.outcome === 'failed') return { kind: 'error', text: purchase.message }
  if (purchase.outcome === 'cancelled')
    return { kind: 'info', text: 'The purchase was cancelled. Nothing has changed.' }
  return { kind: 'success', text: 'Premium is on.' }
}

export async function restore(): Promise<BillingNote> {
  const { premium } = await billing.restore()
  return premium
    ? { kind: 'success', text: 'Premium is restored.' }
    : { kind: 'info', text: 'This account has no purchase to restore.' }
}
