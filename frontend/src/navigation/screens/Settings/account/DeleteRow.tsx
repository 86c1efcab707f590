import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, ListRow, Notice, useToast } from '../../../../components'
import { deleteAccount } from '../../../../services/account'
import { useAccount } from '../../../../store/hooks'
import { useServerCall } from '../useServerCall'

export function DeleteRow(): ReactElement {
  const { eraseAfter } = useAccount()
  const toast = useToast()
  const { isBusy, failure, run, clear } = useServerCall()
  const [isAsking, setAsking] = useState(false)

  const erase = () =>
    run(async () => {
      await eraseAfter(deleteAccount)
      toast('Your account and all its data are deleted.')
    })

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
        {failure && <Notice kind="error">{failure.message}</Notice>}
      </Confirm>
    </>
  )
}
