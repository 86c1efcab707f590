import { needsClearance, normalDayMinutes, returnSchedule, stageMinutes } from '@coach/engine/athlete'
import { episodeSchema } from '@coach/engine/records'
import type { HealthEpisode } from '@coach/engine/records'
import { parseTime } from '@coach/engine/units'
import type { Parsed } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Field, Card, useToast } from '../../../components'
import { useAthlete, useToday, useWrite } from '../../../store/hooks'
import { StageList } from './StageList'

function readMinutes(text: string): Parsed<number | null> {
  if (text.trim() === '') return { ok: true, value: null }
  const parsed = parseTime(/^\s*\d+([.,]\d)?\s*$/.test(text) ? `${text} min` : text, {
    least: 300,
    most: 17_000,
  })
  return parsed.ok ? { ok: true, value: Math.round(parsed.value / 60) } : parsed
}

/** The four stages with their exact minutes: as a preview while the plan is paused, then as they stand. */
export function ReturnCard({ episode }: { episode: HealthEpisode }): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const write = useWrite()
  const toast = useToast()
  const [text, setText] = useState(`${episode.availableMinutes ?? ''}`)
  const [error, setError] = useState<string>()

  const hasEnded = episode.end !== null
  const typed = readMinutes(text)
  const valid = typed.ok ? episodeSchema.shape.availableMinutes.safeParse(typed.value).data : undefined
  const available = valid === undefined ? episode.availableMinutes : valid
  const minutes = stageMinutes(episode.normalDayMin ?? normalDayMinutes(state, today), available)

  function save() {
    const result = typed.ok
      ? write('episodeEnded', { episodeId: episode.id, availableMinutes: typed.value })
      : typed
    setError(result.ok ? undefined : result.message)
    if (!result.ok) return
    if (hasEnded) toast('Minutes saved')
    else
      toast(
        needsClearance(episode) ? 'Your return starts once a doctor clears you' : 'Your return starts today',
      )
  }

  return (
    <Card title="Return to training">
      <Body tone="muted">
        Four stages of easy training, at up to 30, 50, 70 and 90% of a normal day. After two days in a stage,
        a Great or OK check-in moves you on.
      </Body>
      <StageList minutes={minutes} step={episode.returnStep} starts={returnSchedule(episode, today)} />
      <Field
        label="Minutes you have a day"
        hint="Optional. No return day goes over this, or over the time you have on that weekday."
        keypad="number"
        unit="min"
        value={text}
        onChangeText={setText}
        error={error}
      />
      {!hasEnded && <Button title="Start my return" onPress={save} />}
      {!hasEnded && episode.kind === 'sick' && (
        <Caption>Never train with a fever. Wait until it has gone.</Caption>
      )}
      {hasEnded && valid !== episode.availableMinutes && (
        <Button kind="outline" title="Save minutes" onPress={save} />
      )}
    </Card>
  )
}
