import { EQUIPMENT_NAMES, equipmentOf } from '@coach/engine/records'
import type { Profile } from '@coach/engine/records'
import { capitalised } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Choices, Card, ListRow } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { space } from '../../../../theme'
import { AvailabilityFields } from '../../Onboarding/fields/AvailabilityFields'
import { EquipmentFields } from '../../Onboarding/fields/EquipmentFields'
import { BIKE_OPTIONS } from '../../Onboarding/fields/options'
import { PlanModeField } from '../../Onboarding/fields/PlanModeField'
import { HistoryField, PresentTrainingField, SwimField } from '../../Onboarding/fields/StartingFields'
import { DeloadField, deloadName } from './DeloadField'
import { FiguresRow } from './FiguresRow'
import { OffSeasonSwitch } from './OffSeasonSwitch'
import { ProfileRow } from './ProfileRow'
import { ThresholdsRow } from './ThresholdsRow'

function timeLine({ weeklyHours, availability }: Profile): string {
  const days = Object.values(availability).filter((minutes) => minutes > 0).length
  return `${weeklyHours} hours a week, on ${days === 1 ? '1 day' : `up to ${days} days`}`
}

function equipmentLine(profile: Profile): string {
  return (
    [...new Set(equipmentOf(profile))].map((item) => EQUIPMENT_NAMES[item]).join(', ') || 'Just running shoes'
  )
}

export function TrainingCard(): ReactElement {
  const { navigate } = useNavigation()
  const { profile, progress } = useAthlete()
  return (
    <Card flush title="Training">
      <ProfileRow icon="calendar-clock" title="Time to train" detail={timeLine(profile)}>
        {({ weeklyHours, availability }, change) => (
          <AvailabilityFields weeklyHours={weeklyHours} availability={availability} onChange={change} />
        )}
      </ProfileRow>
      <ProfileRow icon="chart-bar" title="Plan mode" detail={capitalised(profile.planMode)}>
        {(draft, change) => (
          <PlanModeField value={draft.planMode} onChange={(planMode) => change({ planMode })} />
        )}
      </ProfileRow>
      <ProfileRow icon="waves" title="Deload rhythm" detail={deloadName(profile.deloadEvery)}>
        {(draft, change) => (
          <DeloadField value={draft.deloadEvery} onChange={(deloadEvery) => change({ deloadEvery })} />
        )}
      </ProfileRow>
      <ProfileRow icon="dumbbell" title="Equipment" detail={equipmentLine(profile)}>
        {(draft, change) => (
          <>
            <EquipmentFields
              sport={draft.sport}
              value={draft.equipment}
              onChange={(equipment) => change({ equipment })}
            />
            {draft.sport === 'tri' && (
              <Choices
                label="Race bike"
                options={BIKE_OPTIONS}
                value={draft.bikeKind}
                onChange={(bikeKind) => change({ bikeKind })}
              />
            )}
          </>
        )}
      </ProfileRow>
      <ProfileRow icon="map-marker-outline" title="Starting point" detail="Your training when the plan began">
        {(draft, change) => (
          <>
            <PresentTrainingField label="How much did you train then?" value={draft} onChange={change} />
            <HistoryField value={draft} onChange={change} />
            {draft.sport === 'tri' && <SwimField value={draft} onChange={change} />}
          </>
        )}
      </ProfileRow>
      <FiguresRow
        icon="run"
        title="Longest recent run"
        names={['longestRunMin']}
        asOf={progress.longestRunOn ?? progress.startedOn}
        whenUnknown="Not set"
      />
      <ListRow
        icon="timer-outline"
        title="Results"
        detail="What your paces and forecast rest on"
        onPress={() => navigate('Results')}
      />
      <ThresholdsRow />
      {profile.sport === 'tri' && (
        <FiguresRow icon="scale-bathroom" title="Weight" names={['weightKg']} whenUnknown="Not set" />
      )}
      <View style={styles.switch}>
        <OffSeasonSwitch />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  switch: { padding: space.lg, paddingTop: space.sm },
})
