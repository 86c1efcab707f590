import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, ListRow, Notice } from '../../../../components'
import { deleteAccount } from '../../../../services/account'
import { isTemporary } from '../../../../services/failure'
import { useAccount, useRefresh } from '../../../../store/hooks'
import { useServerCall } from '../useServerCall'

const UNCONFIRMED =
  'The server did not confirm it, so your account may still be there. Try again. If it is gone, this device erases its copy as soon as it reaches the server.'

export function DeleteRow(): ReactElement {
  const { eraseAfter } = useAccount()
  const refresh = useRefresh()
  const { isBusy, failure, run, clear } = useServerCall()
  const [isAsking, setAsking] = useState(false)

  const erase = () => run(() => eraseAfter(deleteAccount)).then(refresh)

  function cancel() {
    setAsking(false)
    clear()
  }

  return (
    <>
      <ListRow icon="trash-can-outline" title="Delete my data" destructive onPress={() => setAsking(true)} />
      <Confirm
        visible={isAsking}
        title="Delete your account and data?"
        message="Your plan, activities, check-ins, messages and connection keys are removed from the server and from this device. This cannot be undone, so download your data first if you want a copy."
        confirmTitle="Delete everything"
        destructive
        busy={isBusy}
        onConfirm={erase}
        onCancel={cancel}
      >
        {isBusy && <Notice>Deleting. This can no longer be stopped.</Notice>}
        {failure && <Notice kind="error">{isTemporary(failure) ? UNCONFIRMED : failure.message}</Notice>}
      </Confirm>
    </>
  )
}
