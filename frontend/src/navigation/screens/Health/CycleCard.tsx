import { CYCLE_PHASE_NAMES, cycleOn } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Notice, Card } from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { CycleFields } from '../Onboarding/fields/CycleFields'
import type { Cycle } from '../Onboarding/fields/CycleFields'

export function CycleCard(): ReactElement {
  const { profile } = useAthlete()
  const write = useWrite()
  const cycle = cycleOn(profile, useToday())
  /** Changes that can't be saved yet, such as tracking before its date is chosen. */
  const [unsaved, setUnsaved] = useState<Partial<Cycle>>({})
  const [error, setError] = useState<string | null>(null)

  function change(patch: Partial<Cycle>) {
    const changes = { ...unsaved, ...patch }
    const result = write('profileChanged', changes)
    setUnsaved(result.ok ? {} : changes)
    setError(result.ok ? null : result.message)
  }

  return (
    <Card title="Cycle">
      <CycleFields value={{ ...profile, ...unsaved }} onChange={change} errors={{ lastPeriodStart: error }} />
      {cycle && (
        <Notice title={CYCLE_PHASE_NAMES[cycle.phase]}>
          Your next period is expected on {formatDay(cycle.nextPeriod)}. This is a calendar estimate, so
          update the date when it starts.
        </Notice>
      )}
    </Card>
  )
}
