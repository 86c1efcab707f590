import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Body, Caption, Choices, Field, Notice, Sheet } from '../../../../components'
import { createConnection, IMPORT_ADDRESS } from '../../../../services/connections'
import { useRefresh } from '../../../../store/hooks'
import { colors, radius, space } from '../../../../theme'
import { useServerCall } from '../useServerCall'

const LIFETIMES = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
]

interface Props {
  visible: boolean
  /** The name of the expired key that this one replaces. */
  renewing?: string
  onClose: () => void
}

function IssuedKey({ secret }: { secret: string }) {
  return (
    <>
      <Notice kind="warning">Copy it now. It is shown only this once.</Notice>
      <Body selectable testID="connection-key" style={styles.key}>
        {secret}
      </Body>
      <Caption selectable>
        Post activity files to {IMPORT_ADDRESS} in a form field called “file”, with the header “Authorization:
        Bearer” and this key.
      </Caption>
    </>
  )
}

function KeyActions({ secret, onDone }: { secret: string; onDone: () => void }) {
  const [isCopied, setCopied] = useState<boolean | null>(null)
  return (
    <>
      {isCopied === false && (
        <Notice kind="error">Copying failed. Select the key and copy it by hand.</Notice>
      )}
      <Button
        icon={isCopied ? 'check' : 'content-copy'}
        title={isCopied ? 'Copied' : 'Copy key'}
        onPress={() => setStringAsync(secret).then(setCopied, () => setCopied(false))}
      />
      <Button kind="quiet" title="Done" onPress={onDone} />
    </>
  )
}

export function NewKeySheet({ visible, renewing, onClose }: Props): ReactElement {
  const refresh = useRefresh()
  const { isBusy, failure, run, clear } = useServerCall()
  const [name, setName] = useState('')
  const [days, setDays] = useState(90)
  const [secret, setSecret] = useState<string | null>(null)

  const create = () =>
    run(async () => {
      setSecret(await createConnection(renewing ?? name, days))
      setName('')
      void refresh()
    })

  function close() {
    setSecret(null)
    clear()
    onClose()
  }

  if (secret) {
    return (
      <Sheet visible title="Your key" onClose={close} footer={<KeyActions secret={secret} onDone={close} />}>
        <IssuedKey secret={secret} />
      </Sheet>
    )
  }
  const nameError = failure?.field === 'name' && !renewing ? failure.message : undefined
  return (
    <Sheet
      visible={visible}
      title={renewing ? `New key for ${renewing}` : 'New connection'}
      onClose={close}
      footer={<Button title="Make key" busy={isBusy} onPress={create} />}
    >
      {!renewing && (
        <Field
          label="Name"
          placeholder="Such as Phone shortcut"
          value={name}
          error={nameError}
          onChangeText={setName}
        />
      )}
      <Choices label="Valid for" options={LIFETIMES} value={days} onChange={setDays} />
      {failure && !nameError && <Notice kind="error">{failure.message}</Notice>}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  key: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.ground },
})
