import type { ReactElement } from 'react'
import { Field, IconButton, Notice } from '../../../components'
import type { Conversation } from './useConversation'

export function Composer({ draft, setDraft, send, isWaiting, error }: Conversation): ReactElement {
  const submit = () => void send()
  return (
    <>
      {error && <Notice kind="error">{error}</Notice>}
      <Field
        label="Message"
        hideLabel
        placeholder="Message your coach"
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={submit}
        enterKeyHint="send"
        // Keeps the keyboard up between messages. The web reads only the second of these.
        submitBehavior="submit"
        blurOnSubmit={false}
        accessory={
          <IconButton icon="send" label="Send" onPress={submit} disabled={isWaiting || !draft.trim()} />
        }
      />
    </>
  )
}
