import { roundingFor } from '@coach/engine/race'
import type { Suggestions } from '@coach/engine/race'
import { LONGEST_EFFORT_SEC } from '@coach/engine/records'
import { formatTime, spellTime } from '@coach/engine/units'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Caption, pressedState, Row, Stack, Tappable } from '../../../../components'
import { TightText } from '../../../../components/TightText'
import { colors, radius, space, TOUCH_SIZE } from '../../../../theme'

const SUGGESTED = [
  ['safe', 'Safe'],
  ['likely', 'Likely'],
  ['stretch', 'Stretch'],
] as const

const LARGE_NUDGES: Record<number, number> = { 5: 30, 15: 60, 30: 120, 60: 300 }

interface KeyProps {
  label: string
  isChosen?: boolean
  onPress: () => void
  children: ReactNode
}

function Key({ label, isChosen, onPress, children }: KeyProps) {
  return (
    <Tappable
      repeats
      aria-label={label}
      {...pressedState(isChosen)}
      onPress={onPress}
      style={[styles.key, isChosen && styles.chosen]}
    >
      {children}
    </Tappable>
  )
}

interface Props {
  suggestions: Suggestions
  /** The time in the field. Without one, a nudge starts from the likely time. */
  sec: number | null
  onPick: (sec: number) => void
}

export function QuickPicks({ suggestions, sec, onPick }: Props): ReactElement {
  const nudge = (by: number) =>
    onPick(Math.min(LONGEST_EFFORT_SEC, Math.max(1, (sec ?? suggestions.likely) + by)))
  const small = roundingFor(suggestions.likely)
  const large = LARGE_NUDGES[small] ?? small * 5
  return (
    <TightText columns>
      <Stack gap={space.sm}>
        <Row style={styles.keys}>
          {[-large, -small, small, large].map((by) => (
            <Key
              key={by}
              label={`${spellTime(Math.abs(by))} ${by < 0 ? 'faster' : 'slower'}`}
              onPress={() => nudge(by)}
            >
              <Body
                bold
                tone="green"
                style={styles.nudge}
              >{`${by < 0 ? '−' : '+'}${spellTime(Math.abs(by))}`}</Body>
            </Key>
          ))}
        </Row>
        <Row style={styles.keys}>
          {SUGGESTED.map(([kind, name]) => (
            <Key
              key={kind}
              label={`${name} ${formatTime(suggestions[kind])}`}
              isChosen={sec === suggestions[kind]}
              onPress={() => onPick(suggestions[kind])}
            >
              <Caption>{name}</Caption>
              <Body bold>{formatTime(suggestions[kind])}</Body>
            </Key>
          ))}
        </Row>
      </Stack>
    </TightText>
  )
}

const styles = StyleSheet.create({
  keys: { alignItems: 'stretch' },
  key: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.softBorder,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.greenTint },
  nudge: { fontSize: 15, textAlign: 'center' },
})
