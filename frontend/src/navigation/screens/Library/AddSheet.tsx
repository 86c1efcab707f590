import { limitsBrokenBy } from '@coach/engine/advice'
import type { Listing } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { fittedName } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import {
  Button,
  Body,
  comingDays,
  DayChooser,
  LimitWarnings,
  Notice,
  Sheet,
  useFormChange,
  useRefusalOf,
} from '../../../components'
import { useAthlete, useClock } from '../../../store/hooks'
import { sizeWords } from './words'

/** Of the window's height, so that a small phone still shows the days. */
const WARNINGS_SHARE = 0.33

interface Props extends Listing {
  /** The day that the athlete came from. */
  date?: Day
  onClose: () => void
}

export function AddSheet({ template, minutes, distanceM, date, onClose }: Props): ReactElement {
  const state = useAthlete()
  const clock = useClock()
  const refusalOf = useRefusalOf()
  const change = useFormChange()
  const { height } = useWindowDimensions()
  const [day, setDay] = useState(date)
  const [failure, setFailure] = useState<string | null>(null)

  const session = { templateId: template.id, durationMin: minutes, distanceM }
  const days = [...comingDays(clock.today), ...(date ? [date] : [])].sort()
  const refusals = new Map(
    days.map((each) => [each, refusalOf('sessionAdded', { ...session, date: each })?.message ?? null]),
  )
  const warnings = day ? limitsBrokenBy(state, clock, 'sessionAdded', { ...session, date: day }) : []
  const refusal = failure ?? (day && refusals.get(day))

  const choose = (next: Day) => {
    setDay(next)
    setFailure(null)
  }
  const add = () => {
    if (!day) return
    const result = change('sessionAdded', { ...session, date: day }, `Added to ${formatDay(day)}`)
    if (result.ok) onClose()
    else setFailure(result.message)
  }
  const footer = (
    <>
      {refusal ? <Notice kind="error">{refusal}</Notice> : null}
      {warnings.length > 0 && (
        <ScrollView tabIndex={0} style={{ maxHeight: height * WARNINGS_SHARE }}>
          <LimitWarnings warnings={warnings} />
        </ScrollView>
      )}
      <Button
        title={day ? `Add to ${formatDay(day)}${warnings.length > 0 ? ' anyway' : ''}` : 'Choose a day'}
        disabled={!day || Boolean(refusal)}
        onPress={add}
      />
    </>
  )

  return (
    <Sheet visible title="Add to a day" onClose={onClose} footer={footer}>
      <Body tone="muted">
        {`${fittedName(template, state.profile, minutes)}, ${sizeWords({ template, minutes, distanceM }, state.profile)}${template.followedBy ? ', and its run off the bike' : ''}`}
      </Body>
      <DayChooser
        days={[...refusals.keys()]}
        selected={day}
        onChoose={choose}
        refusalOf={(each) => refusals.get(each) ?? null}
      />
    </Sheet>
  )
}
