import { useFocusEffect, useNavigation } from '@react-navigation/native'
import moment from 'moment'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Choices, Notice, Card, Tag } from '../../../components'
import { localBilling } from '../../../platform/billing'
import { useAthlete, usePremium } from '../../../store/hooks'
import { restore, useBillingActions, useOffers } from './useBilling'
import type { BillingNote } from './useBilling'

const OUTCOMES = [
  { value: 'purchased', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'failed', label: 'Fails' },
] as const

async function expire(): Promise<BillingNote> {
  await localBilling.simulateExpiry()
  return { kind: 'info', text: 'Premium has expired.' }
}

export function SubscriptionCard(): ReactElement {
  const navigation = useNavigation()
  const { expiresAt } = useAthlete().entitlement
  const isPremium = usePremium()
  const { offers } = useOffers()
  const { isBusy, note, run } = useBillingActions()
  const [nextOutcome, setNextOutcome] = useState(localBilling.nextOutcome)
  const until = expiresAt && moment(expiresAt).format('D MMM YYYY')
  const canSimulate = Boolean(offers?.length)

  const simulate = (outcome: typeof nextOutcome) => {
    localBilling.nextOutcome = outcome
    setNextOutcome(outcome)
  }
  useFocusEffect(() => setNextOutcome(localBilling.nextOutcome))

  return (
    <Card
      title="Subscription"
      action={<Tag kind={isPremium ? 'success' : 'neutral'} label={isPremium ? 'Premium' : 'Free'} />}
    >
      <Body>
        {isPremium
          ? `Coach chat, the race plan and Send to watch are yours${until ? ` until ${until}` : ''}.`
          : `${until ? `Premium ended on ${until}. It` : 'Premium'} adds coach chat, the race plan and Send to watch.`}
      </Body>
      {note && <Notice kind={note.kind}>{note.text}</Notice>}
      {!isPremium && (
        <Button title="See premium" onPress={() => navigation.navigate('Paywall', { feature: 'chat' })} />
      )}
      <Button kind="outline" title="Restore purchase" busy={isBusy} onPress={() => run(restore)} />
      {canSimulate && <Caption>This server takes test purchases: no money is charged.</Caption>}
      {canSimulate && isPremium && (
        <Button kind="quiet" title="Simulate expiry" disabled={isBusy} onPress={() => run(expire)} />
      )}
      {canSimulate && !isPremium && (
        <Choices label="The next test purchase" options={OUTCOMES} value={nextOutcome} onChange={simulate} />
      )}
    </Card>
  )
}
