import { useState } from 'react'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button, Caption, Choices, Notice, Stack } from '../../../components'
import { colors } from '../../../theme'
import { buy, restore, useBillingActions, useOffers } from './useBilling'

export function Offers(): ReactElement {
  const { offers, error, reload } = useOffers()
  const { isBusy, note, run } = useBillingActions()
  const [chosen, setChosen] = useState<string | null>(null)

  if (error) {
    return (
      <Notice kind="error" action={{ title: 'Try again', onPress: reload }}>
        {error}
      </Notice>
    )
  }
  if (!offers) return <ActivityIndicator accessibilityLabel="Loading the offers" color={colors.green} />
  const offerId = chosen ?? offers[0]?.id
  return (
    <Stack>
      {offerId ? (
        <>
          <Choices
            label="Subscription"
            hideLabel
            options={offers.map(({ id, name }) => ({ value: id, label: name }))}
            value={offerId}
            onChange={setChosen}
          />
          <Caption>{`${offers.find(({ id }) => id === offerId)?.price}: no money is charged.`}</Caption>
        </>
      ) : (
        <Notice>Premium is not on sale on this server.</Notice>
      )}
      {note && <Notice kind={note.kind}>{note.text}</Notice>}
      {offerId && <Button title="Start premium" busy={isBusy} onPress={() => run(() => buy(offerId))} />}
      <Button kind="quiet" title="Restore purchase" disabled={isBusy} onPress={() => run(restore)} />
    </Stack>
  )
}
