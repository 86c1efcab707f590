import { alternativesFor, SWAP_WISHES } from '@coach/engine/advice'
import type { Alternative, SwapWish } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import { EQUIPMENT_NAMES } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { fitSteps, fittedName } from '@coach/engine/workout'
import { useNavigation } from '@react-navigation/native'
import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Body,
  Caption,
  Choices,
  EmptyState,
  ListRow,
  Card,
  Row,
  Screen,
  SportIcon,
  Tag,
  keepSetsTogether,
  ZoneTag,
} from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { useAthlete } from '../../../store/hooks'
import { colors, space } from '../../../theme'
import { MissingSession } from './MissingSession'
import { SwapSheet } from './SwapSheet'
import { useSession } from './useSession'

const WISH_NAMES: Record<SwapWish, string> = {
  closest: 'Closest',
  shorter: 'Shorter',
  indoors: 'Indoors',
  noEquipment: 'No equipment',
  otherSport: 'Another sport',
  own: 'Your own',
}
const WISHES = SWAP_WISHES.map((value) => ({ value, label: WISH_NAMES[value] }))

function AlternativeRow({ alternative, onPress }: { alternative: Alternative; onPress: () => void }) {
  const { profile } = useAthlete()
  const { template, minutes, missing } = alternative
  const steps = fitSteps(template, profile, minutes)
  return (
    <ListRow
      title={fittedName(template, profile, minutes)}
      left={<SportIcon sport={template.sport} />}
      onPress={onPress}
    >
      <Row wrap testID="alternative">
        <Caption>{formatMinutes(minutes)}</Caption>
        <ZoneTag zone={template.zone} sport={template.sport} />
        {missing.map((item) => (
          <Tag key={item} kind="warning" label={`Needs ${EQUIPMENT_NAMES[item].toLowerCase()}`} />
        ))}
      </Row>
      <View style={styles.bars}>
        <ProfileBars decorative steps={steps} sport={template.sport} height={24} />
      </View>
    </ListRow>
  )
}

interface ListProps {
  session: PlannedSession
  wish: SwapWish
  onChoose: (alternative: Alternative) => void
}

function Alternatives({ session, wish, onChoose }: ListProps) {
  const alternatives = alternativesFor(useAthlete(), session, wish)
  if (alternatives.length === 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="Nothing like that fits"
        message="Try another kind of swap, or skip the session."
      />
    )
  }
  return (
    <Card flush>
      {alternatives.map((alternative, index) => (
        <View key={alternative.template.id} style={index > 0 && styles.divided}>
          <AlternativeRow alternative={alternative} onPress={() => onChoose(alternative)} />
        </View>
      ))}
    </Card>
  )
}

export function Swap({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const navigation = useNavigation()
  const { sessionId } = route.params
  const session = useSession(sessionId)
  const [wish, setWish] = useState<SwapWish>('closest')
  const [chosen, setChosen] = useState<Alternative | null>(null)
  const hasOwn = useAthlete().templates.length > 0
  const wishes = WISHES.filter(({ value }) => hasOwn || value !== 'own')
  if (!session) return <MissingSession />

  const backToSession = () => {
    setChosen(null)
    navigation.navigate('Session', { sessionId }, { pop: true })
  }
  return (
    <Screen>
      <Body tone="muted">
        {keepSetsTogether(
          `In place of ${session.name}, ${formatMinutes(session.durationMin)} on ${formatDay(session.date)}.`,
        )}
      </Body>
      <Choices label="What you need" hideLabel options={wishes} value={wish} onChange={setWish} />
      <Alternatives session={session} wish={wish} onChoose={setChosen} />
      {chosen && (
        <SwapSheet
          session={session}
          first={chosen}
          onClose={() => setChosen(null)}
          onSwapped={backToSession}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  bars: { paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
})
