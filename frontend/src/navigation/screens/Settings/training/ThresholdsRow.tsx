import { thresholdHrOf } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Toggle } from '../../../../components'
import { useAthlete, useWrite } from '../../../../store/hooks'
import { space } from '../../../../theme'
import { FiguresRow } from './FiguresRow'

export function ThresholdsRow(): ReactElement {
  const { profile } = useAthlete()
  const write = useWrite()
  return (
    <>
      <FiguresRow
        icon="speedometer"
        title="Thresholds"
        names={['thresholdPaceSecPerKm', 'ftpW', 'cssSecPer100m']}
        whenUnknown="Not set: sessions go by effort"
        note="Leave a field empty if you don’t know it. Those sessions then go by effort."
      />
      <FiguresRow
        icon="heart-pulse"
        title="Heart rate"
        names={['thresholdHr', 'maxHr']}
        whenUnknown="Not set"
        note="Either one gives run and bike steps of three minutes or more a heart-rate range."
      />
      {thresholdHrOf(profile) !== null && (
        <View style={styles.switch}>
          <Toggle
            label="Heart rate on the watch"
            hint="Workout files follow heart rate in place of pace or power."
            value={profile.prefersHeartRate ?? false}
            onChange={(prefersHeartRate) => write('profileChanged', { prefersHeartRate })}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  switch: { padding: space.lg, paddingTop: space.sm },
})
