import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { PRESSED } from '../theme'
import type { TappableProps } from './tappableProps'

/** A button, unless it has another role. With `accessible` off, it only widens the target of a control beside it. */
export function Tappable({ onPress, feedback = 'dim', style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={rest.accessible === false ? undefined : 'button'}
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED[feedback]]}
    />
  )
}
