import { optionsFor } from '@coach/engine/advice'
import type { RaceOption } from '@coach/engine/advice'
import { assessTarget } from '@coach/engine/race'
import type { Day, OnboardedState } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Button, Caption, Card, Grow, Notice, Row } from '../../../../components'
import { VerdictTag } from '../../../../components/VerdictTag'
import { colors, space } from '../../../../theme'
import { useApplyChange } from '../useApplyChange'

function OptionRow({ option }: { option: RaceOption }) {
  const apply = useApplyChange()
  const { text, likelySec, verdict, goal } = option
  const likely = formatTime(likelySec)
  const outcome = goal?.targetTimeSec
    ? `Target set to ${formatTime(goal.targetTimeSec)}`
    : `Plan changed. Likely time: ${likely}`
  return (
    <Row gap={space.md} style={styles.option}>
      <Grow gap={space.xs}>
        <Body bold>{text}</Body>
        <Row wrap>
          <Caption>{`Likely ${likely}`}</Caption>
          <VerdictTag verdict={verdict} />
        </Row>
      </Grow>
      <View>
        <Button
          kind="outline"
          compact
          title="Apply"
          label={`Apply: ${text}`}
          onPress={() => apply(option, outcome)}
        />
      </View>
    </Row>
  )
}

export function OptionsCard({ state, today }: { state: OnboardedState; today: Day }): ReactElement | null {
  const navigation = useNavigation()
  const { targetTimeSec } = state.goal
  if (targetTimeSec === null) return null
  const { options, note } = optionsFor(state, targetTimeSec, today)
  if (options.length === 0 && !note) return null
  const { testOffer } = assessTarget(state, targetTimeSec, today)
  return (
    <Card title={`What ${formatTime(targetTimeSec)} would take`}>
      {note ? <Body>{note}</Body> : null}
      {options.map((option) => (
        <OptionRow key={option.text} option={option} />
      ))}
      {testOffer ? (
        <Notice action={{ title: 'Add a result', onPress: () => navigation.navigate('Results') }}>
          {testOffer}
        </Notice>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  option: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
})
