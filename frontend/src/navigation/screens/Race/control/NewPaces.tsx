import { paceOffers } from '@coach/engine/outlook'
import type { OnboardedState } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Body, Button, Card } from '../../../../components'
import { useApplyChange } from '../useApplyChange'

const NAMES = { swim: 'swim pace', bike: 'FTP', run: 'training paces' }

export function NewPaces({ state }: { state: OnboardedState }): ReactElement {
  const apply = useApplyChange()
  return (
    <>
      {paceOffers(state).map((offer) => (
        <Card key={offer.sport} title={`New ${NAMES[offer.sport]}`}>
          <Body>{offer.text}</Body>
          <Button
            kind="outline"
            icon="speedometer"
            title={`Use the new ${NAMES[offer.sport]}`}
            onPress={() => apply(offer, `Your sessions now use the new ${NAMES[offer.sport]}`)}
          />
        </Card>
      ))}
    </>
  )
}
