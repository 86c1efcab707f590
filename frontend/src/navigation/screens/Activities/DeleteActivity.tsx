import type { Activity } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, Notice } from '../../../components'
import { useWrite } from '../../../store/hooks'
import { onActivity } from './draft'

interface Props {
  activity: Activity
  onDeleted: () => void
  onCancel: () => void
}

export function DeleteActivity({ activity, onDeleted, onCancel }: Props): ReactElement {
  const write = useWrite()
  const [error, setError] = useState<string | null>(null)

  function remove() {
    const result = write('activityDeleted', onActivity(activity))
    if (result.ok) onDeleted()
    else setError(result.message)
  }

  return (
    <Confirm
      visible
      destructive
      title="Delete this activity?"
      message={`It no longer counts towards ${activity.matchedSessionId ? 'its session, ' : ''}your weeks or your forecast.`}
      confirmTitle="Delete"
      onConfirm={remove}
      onCancel={onCancel}
    >
      {error && <Notice kind="error">{error}</Notice>}
    </Confirm>
  )
}
