import { secondsDone } from '@coach/engine/athlete'
import { isOffered, isTuneUp } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { needsResending } from '@coach/engine/workout'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useAthlete, useToday } from '../store/hooks'
import { colors, space } from '../theme'
import { Row } from './Layout'
import { ListRow } from './ListRow'
import { distanceWords, isOnOffer } from './sessionWords'
import { SportIcon } from './SportIcon'
import { Tag } from './Tag'
import { Caption } from './Text'
import { ZoneTag } from './ZoneTag'

const STATUS_TAGS = {
  planned: null,
  missed: { label: 'Not done', kind: 'neutral' },
  optional: { label: 'Optional', kind: 'neutral' },
  done: { label: 'Done', kind: 'success' },
  skipped: { label: 'Skipped', kind: 'neutral' },
  removed: { label: 'Removed', kind: 'neutral' },
  paused: { label: 'Paused', kind: 'warning' },
} as const

interface Props {
  session: PlannedSession
  /** Opens the session unless given. */
  onPress?: () => void
  /** Controls beside the row, in place of its chevron. */
  right?: ReactNode
}

export function SessionRow({ session, onPress, right }: Props): ReactElement {
  const navigation = useNavigation()
  const state = useAthlete()
  const today = useToday()
  const isQuiet = isOnOffer(session)
  const isMissed = session.status === 'planned' && session.date < today
  const status = STATUS_TAGS[isQuiet ? 'optional' : isMissed ? 'missed' : session.status]
  const isOff = !isOffered(session) || session.status === 'skipped'
  const length = `${session.isRace ? 'Forecast ' : ''}${formatMinutes(session.durationMin)}`
  const distance = distanceWords(session, state.profile)
  const isReduced = session.status === 'planned' && session.intensityScale < 1
  const doneSec = session.status === 'done' && secondsDone(state, session)
  const doneMin = doneSec ? Math.round(doneSec / 60) : session.durationMin
  const doneLabel = doneMin === session.durationMin ? null : `Done: ${formatMinutes(doneMin)}`
  return (
    <Row gap={0} testID="session">
      <ListRow
        title={session.name}
        left={<SportIcon sport={session.sport} muted={isOff || isQuiet} />}
        right={right ? false : undefined}
        onPress={onPress ?? (() => navigation.navigate('Session', { sessionId: session.id }))}
        style={styles.grow}
        containerStyle={styles.row}
        titleStyle={[
          isOff && styles.off,
          isQuiet && styles.quiet,
          session.status === 'removed' && styles.struck,
        ]}
      >
        <Row wrap style={styles.facts}>
          <Caption>{[length, distance].filter(Boolean).join(' · ')}</Caption>
          {!isOff && !session.isRace && <ZoneTag zone={session.zone} sport={session.sport} />}
          {session.isRace && <Tag kind="warning" label={isTuneUp(session) ? 'Tune-up race' : 'Race'} />}
          {session.brickId !== null && <Tag label="Brick" />}
          {isReduced && (
            <Tag kind="warning" label={`Reduced to ${Math.round(session.intensityScale * 100)}%`} />
          )}
          {needsResending(state, session) && <Tag kind="warning" label="Changed since sent" />}
          {status && <Tag {...status} label={doneLabel ?? status.label} />}
        </Row>
        {session.reduction && <Caption>{session.reduction.note}</Caption>}
      </ListRow>
      {right}
    </Row>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { paddingRight: space.sm },
  off: { color: colors.muted },
  quiet: { color: colors.muted, fontWeight: 'normal' },
  facts: { rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
})
