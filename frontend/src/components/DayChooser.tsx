import { addDays, formatDay, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { isOffered } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAthlete, useToday } from '../store/hooks'
import { colors, space } from '../theme'
import { Icon } from './Icon'
import { keepSetsTogether } from './keepSetsTogether'
import { ListRow } from './ListRow'

interface Props {
  days?: Day[]
  selected?: Day | null
  onChoose: (day: Day) => void
  /** Why a day can't be chosen, or null when it can. */
  refusalOf?: (day: Day) => string | null
}

/** From today to the end of next week, which is as far as sessions are planned. */
export function comingDays(today: Day): Day[] {
  const monday = mondayOf(today)
  return [...sevenDaysFrom(monday), ...sevenDaysFrom(addDays(monday, 7))].filter((day) => day >= today)
}

export function DayChooser({ days, selected, onChoose, refusalOf }: Props): ReactElement {
  const { sessions } = useAthlete()
  const today = useToday()
  const contentsOf = (day: Day) =>
    sessions
      .filter((session) => session.date === day && isOffered(session))
      .map(({ name, durationMin, isOptional }) =>
        keepSetsTogether(`${name}, ${formatMinutes(durationMin)}${isOptional ? ' (optional)' : ''}`),
      )
      .join('\n')
  return (
    <View style={styles.list}>
      {(days ?? comingDays(today)).map((day) => {
        const refusal = refusalOf?.(day) ?? null
        return (
          <ListRow
            key={day}
            title={day === today ? `${formatDay(day)} (today)` : formatDay(day)}
            detail={refusal ?? (contentsOf(day) || 'Nothing planned')}
            disabled={refusal !== null}
            right={day === selected ? <Icon name="check-circle" color={colors.green} /> : undefined}
            onPress={() => onChoose(day)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.lg },
})
