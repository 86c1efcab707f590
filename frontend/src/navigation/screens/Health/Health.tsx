import { currentEpisode } from '@coach/engine/athlete'
import type { ReactElement } from 'react'
import { Caption, Screen } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { CycleCard } from './CycleCard'
import { EpisodeCard } from './EpisodeCard'
import { ReportForm } from './ReportForm'
import { ReturnCard } from './ReturnCard'

export function Health(): ReactElement {
  const episode = currentEpisode(useAthlete())
  return (
    // A new episode opens at its top, where any advice to see a doctor is.
    <Screen key={episode?.id}>
      {episode && (
        <>
          <EpisodeCard episode={episode} />
          <ReturnCard episode={episode} />
        </>
      )}
      {episode?.end !== null && <ReportForm />}
      <CycleCard />
      <Caption>The coach gives no diagnosis, and does not replace a doctor or physiotherapist.</Caption>
    </Screen>
  )
}
