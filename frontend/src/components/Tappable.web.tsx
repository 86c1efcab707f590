import type { ReactElement } from 'react'
import { attributesOf } from '../platform/plain/attributes'
import { PRESSED } from '../theme'
import type { TappableProps } from './tappableProps'

const { style: page } = document.documentElement
page.setProperty('--pressed-opacity', `${PRESSED.dim.opacity}`)
page.setProperty('--pressed-tint', PRESSED.tint.backgroundColor)

/** The browser's own button, which shows a press, a hover and the focus without a render. */
export function Tappable({ onPress, disabled, feedback = 'dim', ...rest }: TappableProps): ReactElement {
  const attributes = attributesOf(rest, `plain-view plain-tappable plain-${feedback}`)
  if (rest.accessible === false) return <div {...attributes} onClick={() => disabled || onPress()} />
  return <button type="button" {...attributes} disabled={disabled} onClick={() => onPress()} />
}
