import { formatDate } from '@coach/engine/calendar'
import { runLengthName, testedPace } from '@coach/engine/race'
import type { Effort, Units } from '@coach/engine/records'
import { capitalised, formatPace, formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { ListRow, Row, Tag } from '../../../../components'
import type { IconName } from '../../../../components'

const SOURCES: Record<Effort['source'], { name: string; icon: IconName }> = {
  onboarding: { name: 'From setup', icon: 'medal-outline' },
  entered: { name: 'Result', icon: 'medal-outline' },
  test: { name: 'Test', icon: 'timer-outline' },
  run: { name: 'Recorded run', icon: 'run' },
}

export function effortTitle(effort: Effort, units: Units): string {
  const { distanceM, timeSec } = effort
  if (testedPace(effort, units)) return '30-minute test'
  return `${capitalised(runLengthName(distanceM, units))} in ${formatTime(timeSec)}`
}

interface Props {
  effort: Effort
  units: Units
  isBasis: boolean
  onPress: () => void
}

export function EffortRow({ effort, units, isBasis, onPress }: Props): ReactElement {
  const { name, icon } = SOURCES[effort.source]
  const pace = formatPace((effort.timeSec * 1000) / effort.distanceM, units)
  return (
    <ListRow
      icon={icon}
      title={effortTitle(effort, units)}
      detail={`${name} · ${formatDate(effort.date)} ${effort.date.slice(0, 4)} · ${pace}`}
      onPress={onPress}
    >
      {isBasis && (
        <Row>
          <Tag label="Sets the forecast" kind="success" />
        </Row>
      )}
    </ListRow>
  )
}
