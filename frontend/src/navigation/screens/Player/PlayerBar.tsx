import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Grow, Icon, Row, Tappable } from '../../../components'
import { colors, column, space, TOUCH_SIZE } from '../../../theme'
import { usePlaying } from './usePlayer'

/** The way back to the session under way, on every other screen. */
export function PlayerBar(): ReactElement | null {
  const navigation = useNavigation()
  const playing = usePlaying()
  if (!playing) return null
  const isPaused = playing.playback.since === null
  const text = `${isPaused ? 'Paused' : 'Started'}: ${playing.workout.name}`
  return (
    <Tappable
      aria-label={`Back to the player. ${text}`}
      onPress={() => navigation.navigate('Player')}
      style={styles.bar}
    >
      <Row style={styles.row}>
        <Icon name={isPaused ? 'pause-circle' : 'play-circle'} color={colors.greenOnDark} />
        <Grow>
          <Body tone="light" numberOfLines={1}>
            {text}
          </Body>
        </Grow>
        <Icon name="chevron-right" color={colors.mutedOnDark} />
      </Row>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.dark },
  row: { ...column, minHeight: TOUCH_SIZE, paddingHorizontal: space.lg },
})
