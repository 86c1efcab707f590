import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { IconButton } from '../components'
import { colors } from '../theme'

interface Props {
  canGoBack?: boolean
  closes?: boolean
}

export function BackButton({ canGoBack, closes }: Props): ReactElement | null {
  const navigation = useNavigation()
  if (!canGoBack) return null
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-left'}
      label={closes ? 'Close' : 'Back'}
      color={colors.white}
      onPress={navigation.goBack}
    />
  )
}
