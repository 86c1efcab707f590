import { formatTime } from '@coach/engine/units'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { Body, Button, Caption, Grow, IconButton, Row, Screen, Stack } from '../../../components'
import { ProfileBars } from '../../../components/ProfileBars'
import { keepAwake } from '../../../platform/keepAwake'
import { useAthlete } from '../../../store/hooks'
import type { Playing } from '../../../store/slices/player'
import { colors, space } from '../../../theme'
import { Controls } from './Controls'
import { Current } from './Current'
import { Ending } from './Ending'
import { useControls, useIsMuted, usePosition } from './usePlayer'

/** A smaller phone gives all of its room to the step. */
const ROOMY_HEIGHT = 700

export function Running({ playing }: { playing: Playing }): ReactElement {
  const navigation = useNavigation()
  const { profile } = useAthlete()
  const { command, toggleVoice } = useControls()
  const isMuted = useIsMuted()
  const { stations, position } = usePosition(playing)
  const [isEnding, setEnding] = useState(false)
  const { workout, playback } = playing
  const { at, stepMs, totalMs } = position
  const station = isEnding ? undefined : stations[at]
  const isPaused = playback.since === null
  const shown = { isPaused, sport: workout.sport, display: profile }

  const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT

  const staysAwake = useIsFocused() && station !== undefined
  useEffect(() => (staysAwake ? keepAwake() : undefined), [staysAwake])

  const end = () => {
    command('pause')
    setEnding(true)
  }
  const goOn = () => {
    setEnding(false)
    if (position.isOver) command('back')
    command('resume')
  }
  return (
    <Screen
      dark
      scroll={false}
      footer={station && <Controls station={station} next={stations[at + 1]} {...shown} />}
    >
      <Row gap={0} style={styles.top}>
        <IconButton
          icon="chevron-down"
          label="Leave it running"
          color={colors.white}
          onPress={navigation.goBack}
        />
        <Grow>
          <Body bold tone="light" role="heading" aria-level={1} numberOfLines={1}>
            {workout.name}
          </Body>
        </Grow>
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label={isMuted ? 'Turn the voice on' : 'Turn the voice off'}
          color={colors.white}
          onPress={toggleVoice}
        />
        {station && <Button compact kind="quietOnDark" title="End" label="End session" onPress={end} />}
      </Row>
      {station ? (
        <>
          {hasRoom && (
            <Stack gap={space.xs}>
              <ProfileBars decorative steps={workout.steps} sport={workout.sport} height={36} reached={at} />
              <Row spread>
                <Caption tone="lightMuted">{`Step ${at + 1} of ${stations.length}`}</Caption>
                <Caption
                  tone="lightMuted"
                  style={styles.total}
                >{`${formatTime(Math.floor(totalMs / 1000))} in all`}</Caption>
              </Row>
            </Stack>
          )}
          <ScrollView key={at} tabIndex={0} contentContainerStyle={styles.middle}>
            <Current station={station} stepMs={stepMs} hasRoom={hasRoom} {...shown} />
            {(at === 0 || isPaused) && (
              <Caption tone="lightMuted" style={styles.note}>
                Keep the app open for the voice and the buzz. A locked phone gives no cues, but the clock runs
                on.
              </Caption>
            )}
          </ScrollView>
        </>
      ) : (
        <Ending workout={workout} position={position} onContinue={goOn} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { marginHorizontal: -space.sm, marginVertical: -space.sm },
  total: { fontVariant: ['tabular-nums'] },
  middle: { flexGrow: 1, gap: space.md },
  note: { textAlign: 'center' },
})
