import { EXERCISES } from '@coach/engine/library'
import { placeOf, secondsLeft } from '@coach/engine/player'
import type { Station } from '@coach/engine/player'
import type { Sport } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { formatStepAmount, formatStepHeartRate, formatStepTarget } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Figure, Stack, Title } from '../../../components'
import { TightText } from '../../../components/TightText'
import { colors, radius, space, type, ZONE_COLORS } from '../../../theme'

interface Props {
  station: Station
  stepMs: number
  isPaused: boolean
  hasRoom: boolean
  sport: Sport
  display: Display
}

/** The step being done, to be read from a treadmill or from the floor. */
export function Current({ station, stepMs, isPaused, hasRoom, sport, display }: Props): ReactElement {
  const { sec, label, exercise, kind, zone } = station
  const [amount = '', lengths] = formatStepAmount(station, sport, display).split(/ \(|\)/)
  const figure = sec === undefined ? amount : formatTime(secondsLeft(sec, stepMs))
  const under =
    sec === undefined
      ? [lengths, `${formatTime(Math.floor(stepMs / 1000))} so far`].filter(Boolean).join(' · ')
      : `left of ${amount}`
  const [range, talk] = formatStepTarget(station, sport, display)?.split('. ') ?? []
  const pulse = formatStepHeartRate(station)
  const color = kind === 'rest' ? colors.border : ZONE_COLORS[zone]
  return (
    <TightText>
      <Stack gap={hasRoom ? space.md : space.xs} style={styles.frame}>
        <Body bold tone="lightMuted" style={styles.centred}>
          {placeOf(station, sport)}
        </Body>
        <Title tone="light" style={[type.figure, styles.centred]}>
          {label}
        </Title>
        <View accessible role="timer">
          <Figure
            testID="player-figure"
            tone={isPaused ? 'lightMuted' : 'light'}
            maxFontSizeMultiplier={1}
            style={[figure.length > 6 ? type.longClock : type.clock, styles.centred]}
          >
            {figure}
          </Figure>
          <Body tone="lightMuted" style={styles.centred}>
            {isPaused ? 'Paused' : under}
          </Body>
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { backgroundColor: color, width: `${sec ? 100 - stepMs / sec / 10 : 100}%` },
            ]}
          />
        </View>
        {range && (
          <Figure tone="light" style={styles.centred}>
            {range}
          </Figure>
        )}
        {pulse && (
          <Body tone="lightMuted" style={[type.title, styles.centred]}>
            {pulse}
          </Body>
        )}
        {talk && (
          <Body tone="lightMuted" style={styles.centred}>
            {talk}
          </Body>
        )}
        {exercise && (
          <Body tone="light" style={styles.howTo}>
            {EXERCISES[exercise]?.howTo}
          </Body>
        )}
      </Stack>
    </TightText>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  centred: { textAlign: 'center' },
  track: { height: 12, borderRadius: radius.pill, backgroundColor: colors.darkCard, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  howTo: { fontSize: 18, lineHeight: 26, textAlign: 'center', paddingHorizontal: space.xs },
})
