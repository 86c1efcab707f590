import { FAMILIES, measureTemplate } from '@coach/engine/library'
import { isOnboarded, QUEUED_PAYLOADS } from '@coach/engine/records'
import { minutesRange } from '@coach/engine/workout'
import { applyWrite } from '@coach/engine/writes'
import { useEffect, useEffectEvent } from 'react'
import { useAthleteOrNull, useClock } from './hooks'

const PAUSE_MS = 10

/** The engine is slow at the first write, and at measuring the library for new paces. This spares a tap both. */
export function EngineWarmer(): null {
  const athlete = useAthleteOrNull()
  const profile = athlete?.profile
  const clock = useClock()
  const tryWrite = useEffectEvent(() => {
    const { now, today } = clock
    const payload = QUEUED_PAYLOADS.checkedIn.parse({
      date: today,
      feeling: 'tired',
      hrvMs: null,
      sleepMin: null,
    })
    if (athlete && isOnboarded(athlete))
      applyWrite(athlete, { id: 'trial', at: now, day: today, type: 'checkedIn', payload }, clock)
  })

  useEffect(() => {
    if (!profile) return
    const families = [...FAMILIES.values()]
    // One family at a time, so that no tap waits.
    const timer = setInterval(() => {
      for (const template of families.pop() ?? []) {
        minutesRange(template, profile)
        measureTemplate(template, profile)
      }
      if (families.length > 0) return
      clearInterval(timer)
      tryWrite()
    }, PAUSE_MS)
    return () => clearInterval(timer)
  }, [profile])
  return null
}
