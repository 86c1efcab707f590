import type { ReactElement, ReactNode } from 'react'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Body } from './Text'

interface Props {
  visible: boolean
  title: string
  message: string
  confirmTitle: string
  cancelTitle?: string
  destructive?: boolean
  /** What was confirmed is under way, so it can no longer be cancelled. */
  busy?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function Confirm(props: Props): ReactElement {
  const {
    visible,
    title,
    message,
    confirmTitle,
    cancelTitle = 'Cancel',
    destructive,
    busy,
    onConfirm,
    onCancel,
  } = props
  const buttons = (
    <>
      <Button
        kind={destructive ? 'destructive' : 'primary'}
        title={confirmTitle}
        busy={busy}
        onPress={onConfirm}
      />
      <Button kind="quiet" title={cancelTitle} disabled={busy} onPress={onCancel} />
    </>
  )
  return (
    <Sheet visible={visible} title={title} onClose={() => !busy && onCancel()} footer={buttons}>
      <Body>{message}</Body>
      {props.children}
    </Sheet>
  )
}
