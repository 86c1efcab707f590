import type { ReactElement } from 'react'
import { FiguresRow } from './FiguresRow'

export function ThresholdsRow(): ReactElement {
  return (
    <FiguresRow
      icon="speedometer"
      title="Thresholds"
      names={['thresholdPaceSecPerKm', 'ftpW', 'cssSecPer100m']}
      whenUnknown="Not set: sessions go by effort"
      note="Leave a field empty if you don’t know it. Those sessions then go by effort."
    />
  )
}
