import { formatDay } from '@coach/engine/calendar'
import { tuneUpWarning } from '@coach/engine/planning'
import { DISTANCE_NAMES, DISTANCES, RUN_DISTANCES } from '@coach/engine/records'
import type { Day, Distance, OnboardedState } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import {
  Button,
  Choices,
  DateField,
  Field,
  ListRow,
  Notice,
  Sheet,
  useFormChange,
} from '../../../../components'

const BLANK: { distance: Distance; date: Day | null; name: string } = {
  distance: '10k',
  date: null,
  name: '',
}

export function AddTuneUp({ state, today }: { state: OnboardedState; today: Day }): ReactElement {
  const change = useFormChange()
  const [isOpen, setOpen] = useState(false)
  // Kept while the sheet is closed, so that a stray tap loses nothing.
  const [draft, setDraft] = useState(BLANK)
  const [problem, setProblem] = useState<{ field: string | null; message: string } | null>(null)
  const { distance, date, name } = draft
  const distances = state.profile.sport === 'tri' ? DISTANCES : RUN_DISTANCES
  const warning = date && tuneUpWarning(state, date, distance)
  const errorOf = (field: string | null) => (problem?.field === field ? problem.message : undefined)

  const edit = (patch: Partial<typeof BLANK>) => {
    setDraft({ ...draft, ...patch })
    setProblem(null)
  }
  const add = () => {
    if (!date) return setProblem({ field: 'date', message: 'Choose the date of the race.' })
    const result = change('tuneUpAdded', { date, distance, name }, `Tune-up added on ${formatDay(date)}`)
    if (!result.ok) return setProblem(result)
    edit(BLANK)
    setOpen(false)
  }

  const footer = (
    <>
      {errorOf(null) && <Notice kind="error">{errorOf(null)}</Notice>}
      {warning && <Notice kind="warning">{warning}</Notice>}
      <Button title={warning ? 'Add race anyway' : 'Add race'} onPress={add} />
    </>
  )
  return (
    <>
      <ListRow
        icon="plus"
        title="Add a tune-up race"
        detail="The plan eases around it. A running race’s result updates your forecast."
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Tune-up race" onClose={() => setOpen(false)} footer={footer}>
        <Choices
          label="Distance"
          options={distances.map((value) => ({ value, label: DISTANCE_NAMES[value] }))}
          value={distance}
          onChange={(value) => edit({ distance: value })}
        />
        <DateField
          label="Date"
          value={date}
          min={today}
          onChange={(day) => edit({ date: day })}
          hint="A race that you have already run goes under Results."
          error={errorOf('date')}
        />
        <Field
          label="Name (optional)"
          value={name}
          onChangeText={(text) => edit({ name: text })}
          error={errorOf('name')}
        />
      </Sheet>
    </>
  )
}
