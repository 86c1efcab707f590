import type { Station } from '@coach/engine/player'
import type { Sport } from '@coach/engine/records'
import { formatShortAmount } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Body, Caption, Grow, Icon, Row, Stack, Tappable } from '../../../components'
import type { IconName } from '../../../components'
import { TightText } from '../../../components/TightText'
import { colors, radius, space, type, ZONE_COLORS } from '../../../theme'
import { useControls } from './usePlayer'

interface KeyProps {
  icon: IconName
  label: string
  isMain?: boolean
  repeats?: boolean
  onPress: () => void
}

/** Large enough for a wet thumb on the move. */
function Key({ icon, label, isMain, repeats, onPress }: KeyProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      repeats={repeats}
      onPress={onPress}
      style={[styles.key, isMain && styles.main]}
    >
      <Icon name={icon} size={32} color={isMain ? colors.dark : colors.white} />
      <Caption bold tone={isMain ? 'plain' : 'light'}>
        {label}
      </Caption>
    </Tappable>
  )
}

interface Props {
  station: Station
  next: Station | undefined
  isPaused: boolean
  sport: Sport
  display: Display
}

/** What comes next, and the keys. Each keeps its place, so that it can be found without looking. */
export function Controls({ station, next, isPaused, sport, display }: Props): ReactElement {
  const { command } = useControls()
  const waitsForTap = station.sec === undefined && !isPaused
  return (
    <TightText columns>
      <Stack>
        <Row accessible gap={space.md} style={styles.next}>
          <View
            style={[
              styles.zone,
              { backgroundColor: next && next.kind !== 'rest' ? ZONE_COLORS[next.zone] : colors.border },
            ]}
          />
          <Grow>
            <Caption tone="lightMuted">Next</Caption>
            <Body tone="light" numberOfLines={2} style={type.title}>
              {next ? `${next.label} · ${formatShortAmount(next, sport, display)}` : 'Finish'}
            </Body>
          </Grow>
        </Row>
        <Row>
          <Key repeats icon="skip-previous" label="Back" onPress={() => command('back')} />
          <Key
            isMain={!waitsForTap}
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => command(isPaused ? 'resume' : 'pause')}
          />
          <Key
            isMain={waitsForTap}
            repeats={!waitsForTap}
            icon={waitsForTap ? 'check' : 'skip-next'}
            label={waitsForTap ? 'Step done' : 'Skip'}
            onPress={() => command('next')}
          />
        </Row>
      </Stack>
    </TightText>
  )
}

const styles = StyleSheet.create({
  next: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.darkCard },
  zone: { width: 6, alignSelf: 'stretch', borderRadius: radius.pill },
  key: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.darkCard,
  },
  main: { backgroundColor: colors.brightGreen },
})
