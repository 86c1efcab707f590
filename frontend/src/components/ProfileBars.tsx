import { flattenSteps, MIDDLING_PACES, stepSeconds, ZONE_NAMES, ZONES } from '@coach/engine/library'
import type { Sport, Step, Zone } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { ZONE_COLORS } from '../theme'

const WIDTH = 1000
const HEIGHT = 100
const GAP = 4
/** A ten-second sprint stays visible in a two-hour ride. */
const NARROWEST_SHARE = 0.008

/** One path a zone, so that a session of sixty steps costs no more views than one of five. */
function pathsOf(steps: Step[], sport: Sport, isDrawn: (at: number) => boolean): Map<Zone, string> {
  const bars = flattenSteps(steps).map((step) => ({ step, sec: stepSeconds(step, sport, MIDDLING_PACES) }))
  const narrowest = bars.reduce((sum, { sec }) => sum + sec, 0) * NARROWEST_SHARE
  const scale = WIDTH / bars.reduce((sum, { sec }) => sum + Math.max(sec, narrowest), 0)
  const paths = new Map<Zone, string>()
  let left = 0
  for (const [at, { step, sec }] of bars.entries()) {
    const width = Math.max(sec, narrowest) * scale
    const drawn = (width - Math.min(GAP, width / 4)).toFixed(1)
    const height = step.kind === 'rest' ? 8 : 10 + step.zone * 18
    const bar = `M${left.toFixed(1)} ${HEIGHT}v-${height}h${drawn}v${height}z`
    if (isDrawn(at)) paths.set(step.zone, (paths.get(step.zone) ?? '') + bar)
    left += width
  }
  return paths
}

interface Props {
  steps: Step[]
  sport: Sport
  height?: number
  /** Hidden from screen readers, for a row that already says the zone in words. */
  decorative?: boolean
  /** In a session under way, the place of the present step. Those still to come are dimmed. */
  reached?: number
}

export function ProfileBars({ steps, sport, height = 56, decorative, reached }: Props): ReactElement {
  const paths = pathsOf(steps, sport, (at) => reached === undefined || at <= reached)
  const ahead = reached === undefined ? [] : [...pathsOf(steps, sport, (at) => at > reached)]
  const zones = ZONES.filter((zone) => paths.has(zone))
  const label = `Effort over the session: ${zones.map((zone) => ZONE_NAMES[zone].toLowerCase()).join(', ')}`
  return (
    <View
      {...(decorative ? { 'aria-hidden': true } : { accessible: true, role: 'img', 'aria-label': label })}
    >
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        {zones.map((zone) => (
          <Path key={zone} d={paths.get(zone)} fill={ZONE_COLORS[zone]} />
        ))}
        {ahead.map(([zone, path]) => (
          <Path key={`ahead ${zone}`} d={path} fill={ZONE_COLORS[zone]} opacity={0.3} />
        ))}
      </Svg>
    </View>
  )
}
