import { racePlan } from '@coach/engine/race'
import type { OnboardedState } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Body, Choices, Card, Screen } from '../../../components'
import { useAthlete, usePremium } from '../../../store/hooks'
import { InlinePaywall } from '../Paywall/InlinePaywall'
import { Fuelling } from './plan/Fuelling'
import { Pacing } from './plan/Pacing'
import { PlanSummary } from './plan/PlanSummary'

const PARTS = [
  { value: 'pacing', label: 'Pacing' },
  { value: 'fuelling', label: 'Fuelling' },
  { value: 'tactics', label: 'Tactics' },
] as const

/** The plan comes from the engine, so it opens without a network. */
function Plan({ state }: { state: OnboardedState }) {
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('pacing')
  const plan = racePlan(state)
  return (
    <>
      <PlanSummary state={state} />
      <Choices label="Part of the plan" hideLabel options={PARTS} value={part} onChange={setPart} />
      {part === 'pacing' && <Pacing plan={plan} goal={state.goal} display={state.profile} />}
      {part === 'fuelling' && <Fuelling plan={plan} />}
      {part === 'tactics' &&
        plan.tacticsByTopic.map(({ title, text }) => (
          <Card key={title} title={title}>
            <Body>{text}</Body>
          </Card>
        ))}
    </>
  )
}

export function RacePlan(): ReactElement {
  const state = useAthlete()
  return <Screen>{usePremium() ? <Plan state={state} /> : <InlinePaywall feature="racePlan" />}</Screen>
}
