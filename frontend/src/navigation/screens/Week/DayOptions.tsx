import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListRow, Sheet } from '../../../components'
import { space } from '../../../theme'
import { useAddSession } from './useAddSession'
import { useDayMarks } from './useDayMarks'

export function DayOptions({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const marks = useDayMarks()
  const addSession = useAddSession()
  const [isOff, isTravel] = [marks.has('daysOff', day), marks.has('travelDays', day)]
  const closing = (act: () => void) => () => {
    onClose()
    act()
  }
  return (
    <Sheet visible title={formatDay(day)} onClose={onClose}>
      <View style={styles.rows}>
        {!isOff && (
          <ListRow
            icon="plus"
            title="Add a session"
            detail="Pick one from the library."
            onPress={closing(() => addSession(day))}
          />
        )}
        <ListRow
          icon="sleep"
          right={false}
          title={isOff ? 'Undo day off' : 'Day off'}
          detail={
            isOff
              ? 'Brings the day’s sessions back.'
              : 'Removes the day’s sessions. Nothing is made up later.'
          }
          onPress={closing(() => marks.set('daysOff', day, !isOff))}
        />
        <ListRow
          icon="airplane"
          right={false}
          title={isTravel ? 'Undo travel day' : 'Travel day'}
          detail={isTravel ? 'Brings the usual sessions back.' : 'Short sessions that need no equipment.'}
          onPress={closing(() => marks.set('travelDays', day, !isTravel))}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg },
})
