import { WEEKDAY_NAMES } from '@coach/engine/calendar'
import type { FixedSession, Weekday } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Choices, Toggle, useChange } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { space } from '../../../../theme'
import { ProfileRow } from '../training/ProfileRow'
import { savedOutcome } from '../training/useSaveProfile'
import { WeeklySessionRow } from './WeeklySessionRow'
import { WEEKDAY_OPTIONS } from './weekdays'

const ANY_DAY = 'The coach chooses'
const LONG_DAYS = [
  { field: 'longRunDay', icon: 'run', title: 'Long-run day' },
  { field: 'longRideDay', icon: 'bike', title: 'Long-ride day' },
] as const

function weeklyLine({ weekday, durationMin, isHard }: FixedSession): string {
  return `Every ${WEEKDAY_NAMES[weekday]}, ${formatMinutes(durationMin)}${isHard ? ', hard' : ''}`
}

export function HabitsCard(): ReactElement {
  const { profile } = useAthlete()
  const change = useChange()
  const { fixedSessions } = profile
  return (
    <Card flush title="Habits">
      {LONG_DAYS.slice(0, profile.sport === 'tri' ? 2 : 1).map(({ field, icon, title }) => {
        const weekday = profile[field]
        return (
          <ProfileRow
            key={field}
            icon={icon}
            title={title}
            detail={weekday ? WEEKDAY_NAMES[weekday] : ANY_DAY}
          >
            {(draft, edit) => (
              <Choices<Weekday | null>
                label={title}
                hideLabel
                options={[{ value: null, label: ANY_DAY }, ...WEEKDAY_OPTIONS]}
                value={draft[field]}
                onChange={(day) => edit({ [field]: day })}
              />
            )}
          </ProfileRow>
        )
      })}
      {fixedSessions.map((session, at) => (
        <WeeklySessionRow
          key={`${at} ${session.name}`}
          at={at}
          title={session.name}
          detail={weeklyLine(session)}
        />
      ))}
      <WeeklySessionRow
        at={fixedSessions.length}
        title="Add a weekly session"
        detail="Such as a club night. The plan is built around it."
      />
      <View style={styles.switch}>
        <Toggle
          label="Strength sessions"
          hint="They make you harder to injure. Off, the coach plans none."
          value={profile.strength}
          onChange={(strength) => change('profileChanged', { strength }, savedOutcome)}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  switch: { padding: space.lg, paddingTop: space.sm },
})
