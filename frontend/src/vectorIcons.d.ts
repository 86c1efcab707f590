// RNEUI's Icon takes its props from this package, which the app replaces with Expo's.
declare module 'react-native-vector-icons/Icon' {
  import type { TextProps } from 'react-native'

  export type IconProps = TextProps & { name: string; size?: number; color?: string }
  export type IconButtonProps = IconProps
}
