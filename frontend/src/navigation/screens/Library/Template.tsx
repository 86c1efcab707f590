import { minutesOf } from '@coach/engine/library'
import { templateFor } from '@coach/engine/own'
import type { SessionTemplate } from '@coach/engine/records'
import { readMinutes } from '@coach/engine/workout'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { NavigationProp, StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { TemplateDetail } from './TemplateDetail'

type Params = { templateId: string; date?: string; minutes?: number }

export function Template({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const { setParams } = useNavigation<NavigationProp<{ Template: Params }>>()
  const { profile, templates } = useAthlete()
  const { templateId, date } = route.params
  // Typed minutes stay out of the route, where each keystroke would redraw the navigator.
  const [fit, setFit] = useState<{ templateId: string; minutes?: number } | null>(null)
  const template = templateFor({ templates }, templateId)

  if (!template) {
    const toLibrary = () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })
    return (
      <Screen>
        <EmptyState
          icon="magnify"
          title="No such session"
          message="This link doesn’t lead to a session in the library."
          action={{ title: 'Open the library', onPress: toLibrary }}
        />
      </Screen>
    )
  }

  const linked = readMinutes(String(route.params.minutes ?? ''))
  const asked = fit?.templateId === templateId ? fit.minutes : linked.ok ? linked.value : undefined
  const show = (next: SessionTemplate, minutes?: number) => {
    setFit({ templateId: next.id, minutes })
    if (next !== template) setParams({ templateId: next.id, minutes })
  }
  return (
    <TemplateDetail
      template={template}
      minutes={asked ?? minutesOf(template, profile)}
      date={date}
      onShow={show}
      onOpen={(other) => navigation.dispatch(StackActions.push('Template', { templateId: other.id }))}
    />
  )
}
