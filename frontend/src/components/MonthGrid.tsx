import type { Day } from '@coach/engine/records'
import moment from 'moment'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../theme'
import { Button } from './Button'

interface Props {
  /** The first day of the month in view. Its year is the one shown. */
  month: Day
  isInRange: (month: Day) => boolean
  onChoose: (month: Day) => void
}

export function MonthGrid({ month, isInRange, onChoose }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {moment.monthsShort().map((name, index) => {
        const first = moment(month).month(index)
        const day = first.format('YYYY-MM-DD')
        return (
          <View key={name} style={styles.cell}>
            <Button
              kind={day === month ? 'outline' : 'quiet'}
              title={name}
              label={first.format('MMM YYYY')}
              disabled={!isInRange(day)}
              onPress={() => onChoose(day)}
            />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, paddingTop: space.lg },
  cell: { width: '33.3%' },
})
