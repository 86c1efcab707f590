import type { Payload, Profile } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { Button, ListRow, Notice, Sheet } from '../../../../components'
import type { IconName } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { useSaveProfile } from './useSaveProfile'

type Changes = Payload<'profileChanged'>

interface Props {
  icon: IconName
  title: string
  detail: string
  /** The fields, given the profile as edited so far. */
  children: (draft: Profile, change: (fields: Changes) => void) => ReactNode
}

/** A row that opens some of the profile for editing. Only what was touched is saved. */
export function ProfileRow({ icon, title, detail, children }: Props): ReactElement {
  const { profile } = useAthlete()
  const saveProfile = useSaveProfile()
  const [changes, setChanges] = useState<Changes | null>(null)
  const [error, setError] = useState<string | null>(null)

  function edit(next: Changes | null) {
    setChanges(next)
    setError(null)
  }

  function save() {
    if (changes && Object.keys(changes).length > 0) {
      const result = saveProfile(changes)
      if (!result.ok) return setError(result.message)
    }
    edit(null)
  }

  const footer = (
    <>
      {error && <Notice kind="error">{error}</Notice>}
      <Button title="Save" onPress={save} />
    </>
  )
  return (
    <>
      <ListRow icon={icon} title={title} detail={detail} onPress={() => edit({})} />
      <Sheet visible={changes !== null} title={title} onClose={() => edit(null)} footer={footer}>
        {changes && children({ ...profile, ...changes }, (fields) => edit({ ...changes, ...fields }))}
      </Sheet>
    </>
  )
}
