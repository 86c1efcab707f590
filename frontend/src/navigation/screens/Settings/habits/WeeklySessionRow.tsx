import { isEndurance, SPORTS } from '@coach/engine/records'
import type { FixedSession } from '@coach/engine/records'
import { readMinutes } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Choices, Field, ListRow, Notice, Sheet, SPORT_NAMES, Toggle } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { useSaveProfile } from '../training/useSaveProfile'
import { WEEKDAY_OPTIONS } from './weekdays'

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] }))
const NEW_SESSION: FixedSession = { name: '', sport: 'run', weekday: 'tue', durationMin: 60, isHard: false }
const FIELDS = ['name', 'weekday', 'durationMin'] as const

interface Props {
  /** Its place among the weekly sessions. The place after the last adds one. */
  at: number
  title: string
  detail: string
}

export function WeeklySessionRow({ at, title, detail }: Props): ReactElement {
  const { fixedSessions } = useAthlete().profile
  const saveProfile = useSaveProfile()
  const [isOpen, setOpen] = useState(false)
  // Kept while the sheet is closed, so that a stray tap loses nothing.
  const [edits, setEdits] = useState<Partial<FixedSession> & { minutes?: string }>({})
  const [problem, setProblem] = useState<{ field?: (typeof FIELDS)[number]; message: string } | null>(null)
  const stored = fixedSessions[at]
  const { minutes, ...draft } = { ...(stored ?? NEW_SESSION), ...edits }
  const minutesText = minutes ?? String(draft.durationMin)
  const errorOf = (field?: string) => (problem?.field === field ? problem?.message : undefined)

  const edit = (patch: typeof edits) => {
    setEdits({ ...edits, ...patch })
    setProblem(null)
  }
  const replaceWith = (sessions: FixedSession[]) => {
    const result = saveProfile({
      fixedSessions: [...fixedSessions.slice(0, at), ...sessions, ...fixedSessions.slice(at + 1)],
    })
    if (!result.ok)
      return setProblem({
        field: FIELDS.find((name) => result.field?.endsWith(`.${name}`)),
        message: result.message,
      })
    setEdits({})
    setProblem(null)
    setOpen(false)
  }
  const save = () => {
    const length = readMinutes(minutesText)
    if (length.ok) replaceWith([{ ...draft, durationMin: length.value }])
    else setProblem({ field: 'durationMin', message: length.message })
  }

  const footer = (
    <>
      {errorOf() && <Notice kind="error">{errorOf()}</Notice>}
      <Button title="Save" onPress={save} />
    </>
  )
  return (
    <>
      <ListRow
        icon={stored ? 'calendar-sync' : 'plus'}
        title={title}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Weekly session" onClose={() => setOpen(false)} footer={footer}>
        <Field
          label="Name"
          placeholder="Such as Club night"
          value={draft.name}
          onChangeText={(name) => edit({ name })}
          error={errorOf('name')}
        />
        <Choices
          label="Sport"
          options={SPORT_OPTIONS}
          value={draft.sport}
          onChange={(sport) => edit({ sport, isHard: draft.isHard && isEndurance(sport) })}
        />
        <Choices
          label="Day"
          options={WEEKDAY_OPTIONS}
          value={draft.weekday}
          onChange={(weekday) => edit({ weekday })}
          error={errorOf('weekday')}
        />
        <Field
          label="Length"
          keypad="number"
          unit="min"
          selectTextOnFocus
          value={minutesText}
          onChangeText={(text) => edit({ minutes: text })}
          error={errorOf('durationMin')}
        />
        {isEndurance(draft.sport) && (
          <Toggle
            label="A hard session"
            hint="Intervals or a fast group. It counts as one of the week’s hard sessions."
            value={draft.isHard}
            onChange={(isHard) => edit({ isHard })}
          />
        )}
        {stored && (
          <Button kind="destructive" title="Remove from every week" onPress={() => replaceWith([])} />
        )}
      </Sheet>
    </>
  )
}
