import { flattenSteps, totalSeconds, ZONES } from '@coach/engine/library'
import type { Sport, Step } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Caption, Row, ZoneTag } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'

/** The key to the profile bars: each zone's colour and the time spent in it. */
export function ZoneTimes({ steps, sport }: { steps: Step[]; sport: Sport }): ReactElement {
  const { profile } = useAthlete()
  const all = flattenSteps(steps)
  return (
    <Row wrap gap={space.xs}>
      {ZONES.map((zone) => {
        const inZone = all.filter((step) => step.zone === zone)
        const sec = Math.round(totalSeconds(inZone, sport, profile))
        return (
          sec > 0 && (
            <Row key={zone} gap={space.xs} style={styles.entry}>
              <ZoneTag zone={zone} sport={sport} />
              <Caption bold tone="plain">
                {sec < 60 ? `${sec} s` : formatMinutes(sec / 60)}
              </Caption>
            </Row>
          )
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  entry: { marginRight: space.md },
})
