import {
  checkinOn,
  currentEpisode,
  CYCLE_PHASE_NAMES,
  cycleOn,
  isEasedForCycle,
  needsClearance,
  redFlagAdvice,
  STAGE_DAYS,
  STAGE_PERCENTS,
} from '@coach/engine/athlete'
import { addDays, formatDay } from '@coach/engine/calendar'
import type { AthleteState, Day, HealthEpisode } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ListRow, Notice, Card } from '../../../components'
import { useAthlete, useToday } from '../../../store/hooks'

function whatMovesOn(state: AthleteState, { stageStarts, returnStep }: HealthEpisode, today: Day): string {
  const earliest = addDays(stageStarts.at(-1) ?? today, STAGE_DAYS)
  const next = returnStep < STAGE_PERCENTS.length ? `stage ${returnStep + 1}` : 'normal training'
  if (today < earliest) return `From ${formatDay(earliest)}, a Great or OK check-in starts ${next}.`
  return checkinOn(state, today)
    ? 'You stay in this stage until you feel Great or OK at a check-in.'
    : `Waiting for your check-in. If you feel Great or OK, ${next} starts today.`
}

function EpisodeNotice({ episode, onOpen }: { episode: HealthEpisode; onOpen: () => void }): ReactElement {
  const state = useAthlete()
  const today = useToday()
  if (needsClearance(episode)) {
    return (
      <Notice kind="error" title="See a doctor" action={{ title: 'Open Health', onPress: onOpen }}>
        {redFlagAdvice(episode.symptoms)} Your plan stays paused until a doctor clears you.
      </Notice>
    )
  }
  if (episode.returnStep === 0) {
    return (
      <Notice kind="warning" title="Your plan is paused" action={{ title: 'I feel better', onPress: onOpen }}>
        Rest while you are {episode.kind}. Nothing will have to be made up.
      </Notice>
    )
  }
  return (
    <Card flush>
      <ListRow
        icon="stairs-up"
        title={`Return to training: stage ${episode.returnStep} of 4`}
        detail={whatMovesOn(state, episode, today)}
        onPress={onOpen}
      />
    </Card>
  )
}

/** What the athlete's health is doing to the plan today. It shows nothing when there is nothing to say. */
export function HealthBanner(): ReactElement {
  const state = useAthlete()
  const today = useToday()
  const navigation = useNavigation()
  const open = () => navigation.navigate('Health')
  const episode = currentEpisode(state)
  const cycle = cycleOn(state.profile, today)
  const isEased = !episode && isEasedForCycle(state.profile, today)
  return (
    <>
      {episode && <EpisodeNotice episode={episode} onOpen={open} />}
      {cycle && (
        <Card flush>
          <ListRow
            icon="calendar-sync-outline"
            title={CYCLE_PHASE_NAMES[cycle.phase]}
            detail={`Estimated day ${cycle.dayOfCycle} of your cycle.${isEased ? ' Sessions are lighter.' : ''}`}
            onPress={open}
          />
        </Card>
      )}
    </>
  )
}
