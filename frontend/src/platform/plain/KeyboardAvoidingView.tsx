import type { ReactElement } from 'react'
import type { KeyboardAvoidingViewProps } from 'react-native'
import View from './View'

/** A browser makes room for its keyboard itself, so nothing is measured. */
export default function KeyboardAvoidingView({ style, children }: KeyboardAvoidingViewProps): ReactElement {
  return <View style={style}>{children}</View>
}
