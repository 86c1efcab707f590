import { formatDay } from '@coach/engine/calendar'
import { templateOf } from '@coach/engine/library'
import { isTuneUp } from '@coach/engine/records'
import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import {
  Body,
  HeroCard,
  isOnOffer,
  Notice,
  Card,
  Screen,
  SessionRow,
  SPORT_NAMES,
  WHY_OPTIONAL,
} from '../../../components'
import { SendToWatch } from '../../../components/SendToWatch'
import { useAthlete, useToday } from '../../../store/hooks'
import { StartButton } from '../Player/StartButton'
import { About } from './About'
import { Changes } from './Changes'
import { EffortsDone } from './EffortsDone'
import { Finish } from './Finish'
import { MissingSession } from './MissingSession'
import { Outcome } from './Outcome'
import { sessionLine } from './sessionLine'
import { Steps } from './Steps'
import { useSession } from './useSession'

const HELD_TITLES = { planned: 'Adjusted for the day', removed: 'Removed', paused: 'Paused' }

export function Session({ route }: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const state = useAthlete()
  const { sessions } = state
  const today = useToday()
  const session = useSession(route.params.sessionId)
  if (!session) return <MissingSession />

  const { id, sport, date, status, reduction, brickId, isRace } = session
  const template = templateOf(session)
  const kind = isTuneUp(session) ? 'Tune-up race' : isRace ? 'Race' : SPORT_NAMES[sport]
  const otherHalf = brickId && sessions.find((other) => other.brickId === brickId && other.id !== id)
  return (
    // A brick's other half opens in the same screen, which must not keep this one's typed text.
    <Screen key={id} footer={!(isRace && date > today) && <Finish session={session} />}>
      <HeroCard
        sport={sport}
        eyebrow={`${date === today ? 'Today' : formatDay(date)} · ${kind}`}
        title={session.name}
        detail={sessionLine(state, session)}
        action={status === 'planned' && !isRace ? <StartButton session={session} /> : undefined}
      />
      {isOnOffer(session) && <Notice title="Optional">{WHY_OPTIONAL}</Notice>}
      {status === 'skipped' && (
        <Notice title="Skipped">Nothing is added to later days to make up for it.</Notice>
      )}
      {status === 'done' && <Outcome session={session} />}
      <EffortsDone session={session} />
      {reduction && status !== 'done' && status !== 'skipped' && (
        <Notice kind="warning" title={HELD_TITLES[status]}>
          {reduction.note}
        </Notice>
      )}
      {session.why && !(isRace && status === 'done') ? (
        <Card title="Why it’s here">
          <Body>{session.why}</Body>
        </Card>
      ) : null}
      <Steps session={session} template={template} />
      {otherHalf ? (
        <Card flush title="The other half of this brick">
          <SessionRow session={otherHalf} />
        </Card>
      ) : null}
      {status === 'planned' && !isRace && <SendToWatch session={session} />}
      <Changes session={session} />
      {template && <About template={template} />}
    </Screen>
  )
}
