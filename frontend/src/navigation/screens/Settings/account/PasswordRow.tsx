import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Field, ListRow, Notice, Sheet, Toggle, useToast } from '../../../../components'
import { changePassword } from '../../../../services/account'
import { useServerCall } from '../useServerCall'

export function PasswordRow(): ReactElement {
  const toast = useToast()
  const { isBusy, failure, run, clear } = useServerCall()
  const [isOpen, setOpen] = useState(false)
  const [isShown, setShown] = useState(false)
  const [current, setCurrent] = useState('')
  const [next, setNext] = useState('')

  // Unlike other typed text, a password is not kept behind a closed sheet.
  function close() {
    setOpen(false)
    setShown(false)
    setCurrent('')
    setNext('')
    clear()
  }

  const save = () =>
    run(async () => {
      await changePassword(current, next)
      close()
      toast('Password changed. Your other devices are signed out.')
    })

  const errorOf = (field: string) => (failure?.field === field ? failure.message : undefined)
  const secret = {
    secureTextEntry: !isShown,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: save,
  } as const
  return (
    <>
      <ListRow icon="lock-outline" title="Change password" onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Change password"
        onClose={close}
        footer={<Button title="Save password" busy={isBusy} onPress={save} />}
      >
        <Field
          {...secret}
          label="Current password"
          autoComplete="current-password"
          value={current}
          error={errorOf('currentPassword')}
          onChangeText={setCurrent}
        />
        <Field
          {...secret}
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          value={next}
          error={errorOf('newPassword')}
          onChangeText={setNext}
        />
        <Toggle label="Show passwords" value={isShown} onChange={setShown} />
        {failure && !failure.field && <Notice kind="error">{failure.message}</Notice>}
      </Sheet>
    </>
  )
}
