import type { ReactElement } from 'react'
import { Body, Caption, Card } from '../../../components'

export function Introduction(): ReactElement {
  return (
    <Card title="Ask in your own words">
      <Body>
        I know your plan, your race and your last two weeks. Ask me to change your goal time, move or ease a
        session, or plan a day off. Nothing changes until you tap Apply.
      </Body>
      <Caption>I am software, and no substitute for a doctor or physiotherapist.</Caption>
    </Card>
  )
}
