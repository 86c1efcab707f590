import type { Activity, Correction, PastSession } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { Button, Choices, Notice, Row, useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'
import { SPORT_OPTIONS } from './ActivityFields'
import { ActivitySheet } from './ActivitySheet'
import { onActivity } from './draft'

interface Props {
  activity: Activity
  editTitle?: string
  /** Sessions from before the six weeks that the device holds. */
  pastSessions?: PastSession[]
  onCorrected?: (changes: Correction) => void
  /** Buttons that go beside Edit. */
  children?: ReactNode
}

/** The ways to correct an activity: Edit, and a single tap for what it leaves in doubt. */
export function ActivityActions({
  activity,
  editTitle = 'Edit',
  pastSessions,
  onCorrected,
  children,
}: Props): ReactElement {
  const isBasis = useAthlete().forecast?.basis?.id === activity.id
  const write = useWrite()
  const toast = useToast()
  const [isEditing, setEditing] = useState(false)

  function correct(changes: Correction, message: string) {
    const result = write('activityCorrected', { ...onActivity(activity), ...changes })
    if (!result.ok) return toast(result.message, { isError: true })
    toast(message)
    onCorrected?.(changes)
  }

  const leaveOut = {
    title: 'Leave it out',
    onPress: () => correct({ isLeftOut: true }, 'Left out of your forecast'),
  }
  return (
    <>
      {activity.isSportUnknown && (
        <Choices
          label="Which sport was this?"
          options={SPORT_OPTIONS}
          value={undefined}
          onChange={(sport) => correct({ sport }, 'Sport saved')}
        />
      )}
      {activity.forecastMove && isBasis && (
        <Notice kind="warning" title="Your forecast now rests on this run" action={leaveOut}>
          If you didn’t run it as recorded, leave it out of the forecast.
        </Notice>
      )}
      <Row wrap>
        <Button
          kind="outline"
          compact
          icon="pencil-outline"
          title={editTitle}
          onPress={() => setEditing(true)}
        />
        {children}
      </Row>
      {isEditing && (
        <ActivitySheet
          activity={activity}
          pastSessions={pastSessions}
          onSaved={onCorrected}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  )
}
