import type { Activity } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, Notice } from '../../../components'
import { failureOf } from '../../../services/client'
import { deleteOlderActivity } from '../../../services/imports'
import { useAthlete, useRefresh, useWrite } from '../../../store/hooks'

interface Props {
  activity: Activity
  onDeleted: () => void
  onCancel: () => void
}

export function DeleteActivity({ activity, onDeleted, onCancel }: Props): ReactElement {
  const isOnDevice = useAthlete().activities.some(({ id }) => id === activity.id)
  const write = useWrite()
  const refresh = useRefresh()
  const [isBusy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)

  function deleteQueued() {
    const result = write('activityDeleted', { activityId: activity.id })
    if (result.ok) onDeleted()
    else setError(result.message)
  }

  async function deleteOnServer() {
    setBusy(true)
    const failure = await deleteOlderActivity(activity.id).then(() => null, failureOf)
    setBusy(false)
    if (failure && failure.status !== 404) return setError(failure.message)
    void refresh()
    onDeleted()
  }

  const reopens = isOnDevice && activity.matchedSessionId ? ', and its session is open again' : ''
  return (
    <Confirm
      visible
      destructive
      title="Delete this activity?"
      message={`It no longer counts towards your weeks or your forecast${reopens}.`}
      confirmTitle="Delete"
      busy={isBusy}
      onConfirm={isOnDevice ? deleteQueued : deleteOnServer}
      onCancel={onCancel}
    >
      {error && <Notice kind="error">{error}</Notice>}
    </Confirm>
  )
}
