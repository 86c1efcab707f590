import type { Course, Units } from '@coach/engine/records'
import { formatDistance, formatElevation } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { colors } from '../../../theme'
import { pathThrough, Plot } from './Plot'
import type { Place } from './Plot'

/** The least height that the picture spans, so that a flat course looks flat. */
const LEAST_SPAN_M = 80

export function CourseProfile({
  course,
  metres,
  units,
}: {
  course: Course
  metres: number
  units: Units
}): ReactElement {
  const { heightsM, climbM } = course
  const [lowest, highest] = [Math.min(...heightsM), Math.max(...heightsM)]
  const bottom = Math.floor(lowest / 10) * 10
  const top = Math.ceil(Math.max(highest, bottom + LEAST_SPAN_M) / 10) * 10
  const draw = (place: Place) => {
    const points = heightsM.map((height, index) =>
      place(index / (heightsM.length - 1), (top - height) / (top - bottom)),
    )
    return (
      <>
        <Path
          d={`${pathThrough([place(0, 1), ...points, place(1, 1)])}Z`}
          fill={colors.brightGreen}
          fillOpacity={0.25}
        />
        <Path
          d={pathThrough(points)}
          fill="none"
          stroke={colors.green}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </>
    )
  }
  const height = (value: number) => formatElevation(value, units)
  return (
    <Plot
      label={`Course profile: ${height(climbM)} of climbing, between ${height(lowest)} and ${height(highest)}`}
      height={100}
      levels={[top, bottom].map(height)}
      marks={[0, metres / 2, metres].map((at) => formatDistance(at, units))}
      draw={draw}
    />
  )
}
