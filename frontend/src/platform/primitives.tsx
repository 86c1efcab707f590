import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import type { TextProps, ViewProps } from 'react-native'

/** For a part that is nothing but one view or one text. On the web it then needs no component below it. */
export const viewOf = (props: ViewProps): ReactElement => <View {...props} />
export const textOf = (props: TextProps): ReactElement => <Text {...props} />
