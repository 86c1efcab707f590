import { useNavigation } from '@react-navigation/native'
import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { Caption, Screen, useToast } from '../../../components'
import { usePremium } from '../../../store/hooks'
import { PREMIUM_FEATURES } from './features'
import type { PremiumFeature } from './features'
import { InlinePaywall } from './InlinePaywall'

export function Paywall({ route }: StaticScreenProps<{ feature: PremiumFeature }>): ReactElement {
  const navigation = useNavigation()
  const toast = useToast()
  const isPremium = usePremium()
  // A link can name any feature, or none.
  const asked = route.params?.feature
  const feature = Object.keys(PREMIUM_FEATURES).includes(asked) ? asked : 'chat'

  useEffect(() => {
    if (!isPremium) return
    toast('Premium is on')
    if (navigation.canGoBack()) navigation.goBack()
    else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
  }, [isPremium, navigation, toast])

  return (
    <Screen>
      <InlinePaywall feature={feature} />
      <Caption>
        Your plan, the library, the forecast, your target time and all safety advice stay free.
      </Caption>
    </Screen>
  )
}
