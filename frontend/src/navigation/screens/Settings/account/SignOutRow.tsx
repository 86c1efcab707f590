import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, ListRow } from '../../../../components'
import { useStoreSelector } from '../../../../store/context'
import { useAccount } from '../../../../store/hooks'
import { selectUnsent } from '../../../../store/selectors'

function warning(waiting: number): string {
  if (waiting === 0) return 'All your changes have now reached the server.'
  const changes = waiting === 1 ? '1 change has' : `${waiting} changes have`
  return `${changes} not reached the server yet. If you sign out, nothing more is sent until you sign in on this device again.`
}

export function SignOutRow(): ReactElement {
  const { signOut } = useAccount()
  const waiting = useStoreSelector((root) => selectUnsent(root).length)
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      <ListRow icon="logout" title="Sign out" onPress={() => (waiting > 0 ? setAsking(true) : signOut())} />
      <Confirm
        visible={isAsking}
        title="Sign out now?"
        message={warning(waiting)}
        confirmTitle="Sign out anyway"
        cancelTitle="Stay signed in"
        destructive
        onConfirm={signOut}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}
