import { formatDay } from '@coach/engine/calendar'
import { resultsOf } from '@coach/engine/race'
import { isEndurance } from '@coach/engine/records'
import type { Activity, PastSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { daysNear } from '@coach/engine/writes'
import type { ReactElement } from 'react'
import { Choices, Toggle } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import type { Draft } from './draft'

const NONE = { value: null, label: 'None', detail: 'It was not in my plan' }

interface Props {
  activity: Activity
  draft: Draft
  pastSessions: PastSession[]
  onChange: (change: Draft) => void
}

/** Which session an activity was, and whether the forecast may use it. */
export function CountsAs({ activity, draft, pastSessions, onChange }: Props): ReactElement {
  const { sessions, efforts } = useAthlete()
  const { sport, date, matchedSessionId, isLeftOut } = { ...activity, ...draft }
  const isRematched =
    !activity.isMatchChosen &&
    !('matchedSessionId' in draft) &&
    (sport !== activity.sport || date !== activity.date)
  const days = daysNear(date)
  const options = [...pastSessions, ...sessions]
    .filter(
      (session) =>
        session.id === matchedSessionId ||
        (days.includes(session.date) && (session.sport === sport || sport === 'other')),
    )
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ id, name, date: day, durationMin, status }) => ({
      value: id,
      label: `${formatDay(day)}, ${formatMinutes(durationMin)}: ${name}`,
      detail: status === 'done' && id !== activity.matchedSessionId ? 'Already done' : undefined,
    }))
  // A race's or a test's result is in the forecast as a result, which Race Control lists.
  const isResult = resultsOf(efforts).some(({ id }) => id === activity.id)
  return (
    <>
      <Choices<string | null>
        label="Which session was it?"
        layout="cards"
        hint={isRematched ? 'Unless you choose, it is matched by its sport, day and length.' : undefined}
        options={[NONE, ...options]}
        value={isRematched ? undefined : matchedSessionId}
        onChange={(id) => onChange({ matchedSessionId: id })}
      />
      {!isResult && isEndurance(sport) && (
        <Toggle
          label="Leave out of my forecast"
          hint="For a faulty recording. It still counts as training."
          value={isLeftOut ?? false}
          onChange={(value) => onChange({ isLeftOut: value })}
        />
      )}
    </>
  )
}
