import { listingOf } from '@coach/engine/advice'
import type { Listing } from '@coach/engine/advice'
import { minutesOf } from '@coach/engine/library'
import { templateFor } from '@coach/engine/own'
import type { Profile, SessionTemplate } from '@coach/engine/records'
import { readMinutes } from '@coach/engine/workout'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { NavigationProp, StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { EmptyState, Screen } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { TemplateDetail } from './TemplateDetail'

type Params = { templateId: string; date?: string; minutes?: number; distanceM?: number }

/** The session at the size that a link asks for, where it can take that size. */
function linkedListing(template: SessionTemplate, profile: Profile, params: Params): Listing {
  const metres = Math.round(Number(params.distanceM))
  if (metres > 0) return listingOf(template, profile, { metres })
  const linked = readMinutes(String(params.minutes ?? ''))
  return { template, minutes: linked.ok ? linked.value : minutesOf(template, profile) }
}

export function Template({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const { setParams } = useNavigation<NavigationProp<{ Template: Params }>>()
  const { profile, templates } = useAthlete()
  const { templateId, date } = route.params
  // Typed minutes stay out of the route, where each keystroke would redraw the navigator.
  const [fit, setFit] = useState<{ templateId: string; minutes?: number; isUnreadable?: boolean } | null>(
    null,
  )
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

  const natural = minutesOf(template, profile)
  const typed = fit?.templateId === templateId ? fit : null
  const listing = typed
    ? { template, minutes: typed.minutes ?? natural }
    : linkedListing(template, profile, route.params)
  const asked = listing.minutes === natural ? typed?.minutes : listing.minutes
  const show = (next: SessionTemplate, minutes?: number, isUnreadable?: boolean) => {
    setFit({ templateId: next.id, minutes, isUnreadable })
    if (next !== template) setParams({ templateId: next.id, minutes, distanceM: undefined })
  }
  return (
    <TemplateDetail
      {...listing}
      date={date}
      isUnreadable={typed?.isUnreadable}
      onShow={show}
      onLevel={(next) => show(next, asked)}
      onOpen={(other) => navigation.dispatch(StackActions.push('Template', { templateId: other.id }))}
    />
  )
}
