import type { Activity, Correction, Day, PastSession } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Body, Button, Caption, CheckedSave, Sheet, useToast } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { ActivityFields } from './ActivityFields'
import { CountsAs } from './CountsAs'
import { loggedFrom, onActivity, readDraft } from './draft'
import type { Draft } from './draft'

interface Props {
  /** Without one, the sheet logs a new workout on `day`. */
  activity?: Activity
  day?: Day
  pastSessions?: PastSession[]
  onSaved?: (changes: Correction) => void
  onClose: () => void
}

export function ActivitySheet({ activity, day, pastSessions = [], onSaved, onClose }: Props): ReactElement {
  const { profile } = useAthlete()
  const toast = useToast()
  const [blank] = useState<Draft>(day ? { date: day } : {})
  const [draft, setDraft] = useState(blank)
  const [hasTried, setTried] = useState(false)
  const [isLeaving, setLeaving] = useState(false)
  const { changes, errors } = readDraft(draft, activity, profile)
  const isValid = Object.keys(errors).length === 0

  const edit = (change: Draft) => {
    setDraft({ ...draft, ...change })
    setLeaving(false)
  }
  const saving = {
    onTry: () => setTried(true),
    onSaved: () => {
      onClose()
      toast(activity ? 'Activity saved' : 'Workout logged')
      onSaved?.(changes)
    },
  }

  let footer = activity ? (
    <CheckedSave
      type="activityCorrected"
      about={activity}
      payload={isValid ? { ...onActivity(activity), ...changes } : null}
      {...saving}
    />
  ) : (
    <CheckedSave type="activityLogged" payload={isValid ? loggedFrom(changes) : null} {...saving} />
  )
  // Asked in the sheet's own footer, since iOS can't swap one sheet for another in a single step.
  if (isLeaving) {
    footer = (
      <>
        <Body bold>Discard what you entered?</Body>
        <Button kind="destructive" title="Discard" onPress={onClose} />
        <Button kind="quiet" title="Keep editing" onPress={() => setLeaving(false)} />
      </>
    )
  }

  return (
    <Sheet
      visible
      title={activity ? 'Edit activity' : 'Log a workout'}
      onClose={() => (draft === blank ? onClose() : setLeaving(true))}
      footer={footer}
    >
      {!activity && (
        <Caption>For a workout outside your plan. To finish a planned one, open it and mark it done.</Caption>
      )}
      <ActivityFields {...{ activity, draft, changes }} errors={hasTried ? errors : {}} onChange={edit} />
      {activity && <CountsAs {...{ activity, draft, pastSessions }} onChange={edit} />}
    </Sheet>
  )
}
