import type { ReactElement } from 'react'
import { Body, Caption, Card } from '../../../components'

export function Introduction(): ReactElement {
  return (
    <Card title="Ask in your own words">
      <Body>
        Ask about your plan, your race, or training, fuelling and kit. Or tell me what to change: your goal
        time, a session, a day or your hours. Nothing changes until you tap Apply.
      </Body>
      <Caption>I am software, and no substitute for a doctor or physiotherapist.</Caption>
    </Card>
  )
}
