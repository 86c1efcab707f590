import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { IconButton } from '../components'
import { colors } from '../theme'

export function BackButton({ closes }: { closes?: boolean }): ReactElement | null {
  const navigation = useNavigation()
  if (!navigation.canGoBack()) return null
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-left'}
      label={closes ? 'Close' : 'Back'}
      color={colors.white}
      onPress={navigation.goBack}
    />
  )
}
