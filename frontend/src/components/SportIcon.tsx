import type { ActivitySport } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'

export const SPORT_NAMES: Record<ActivitySport, string> = {
  swim: 'Swim',
  bike: 'Bike',
  run: 'Run',
  strength: 'Strength',
  mobility: 'Mobility',
  other: 'Other',
}

export const SPORT_ICONS: Record<ActivitySport, IconName> = {
  swim: 'swim',
  bike: 'bike',
  run: 'run',
  strength: 'dumbbell',
  mobility: 'yoga',
  other: 'heart-pulse',
}

interface Props {
  sport: ActivitySport
  size?: number
  muted?: boolean
}

export function SportIcon({ sport, size = 40, muted }: Props): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size }, muted && styles.muted]}>
      <Icon name={SPORT_ICONS[sport]} size={size * 0.6} color={muted ? colors.border : colors.green} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.greenTint,
  },
  muted: { backgroundColor: colors.ground },
})
