import type { PreviewSide, SessionChange, TargetPreview as Preview } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import { formatChance, VERDICT_NAMES } from '@coach/engine/race'
import type { Verdict } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, space } from '../theme'
import { Grow, Row, Stack } from './Layout'
import { Notice } from './Notice'
import { SportIcon } from './SportIcon'
import { Body, Caption } from './Text'
import { TightText } from './TightText'
import { useIsNarrow } from './useIsNarrow'
import { VerdictTag } from './VerdictTag'

const NONE = '–'

interface Line {
  label: string
  text: string
  detail?: string
  verdict?: Verdict
}

function linesOf({ sec, legs, assessment }: PreviewSide): Line[] {
  const paces = legs.map(({ name, time, pace, watts }) =>
    legs.length === 1
      ? { label: 'Pace', text: pace }
      : { label: name, text: time, detail: watts === null ? pace : `${watts} W · ${pace}` },
  )
  const chance = assessment?.chance ?? null
  return [
    { label: 'Finish', text: formatTime(sec), detail: assessment ? undefined : 'forecast' },
    ...paces,
    {
      label: 'Verdict',
      text: assessment ? VERDICT_NAMES[assessment.verdict] : NONE,
      verdict: assessment?.verdict,
    },
    { label: 'Chance', text: chance === null ? NONE : formatChance(chance) },
  ]
}

type CellProps = Omit<Line, 'label'> & { isNew?: boolean }

function Cell({ text, detail, verdict, isNew }: CellProps) {
  const isNarrow = useIsNarrow()
  return (
    <View role="cell" style={styles.cell}>
      {isNew && verdict ? (
        <VerdictTag verdict={verdict} />
      ) : (
        <Body bold={isNew} tone={isNew ? 'plain' : 'muted'} style={styles.figure}>
          {text}
        </Body>
      )}
      {detail ? <Caption>{isNarrow ? detail.replace(' · ', '\n') : detail}</Caption> : null}
    </View>
  )
}

function Comparison({ before, after }: Pick<Preview, 'before' | 'after'>) {
  const newLines = linesOf(after)
  return (
    <TightText columns>
      <View role="table" aria-label="Old against new">
        <Row role="row" style={styles.head}>
          <View role="cell" style={styles.label} />
          {['Now', 'New'].map((title) => (
            <Caption key={title} bold role="columnheader" style={styles.cell}>
              {title}
            </Caption>
          ))}
        </Row>
        {linesOf(before).map((old, index) => {
          const line = newLines[index] ?? old
          if (old.text === NONE && line.text === NONE) return null
          return (
            <Row key={old.label} role="row" style={styles.line}>
              <Caption role="rowheader" style={[styles.label, styles.level]}>
                {old.label}
              </Caption>
              <Cell {...old} />
              <Cell {...line} isNew />
            </Row>
          )
        })}
      </View>
    </TightText>
  )
}

function ChangedSession({ date, name, sport, before, after }: SessionChange) {
  return (
    <Row gap={space.md}>
      <SportIcon sport={sport} size={36} />
      <Grow>
        <Body>{`${formatDay(date)} · ${name}`}</Body>
        <Caption aria-label={`From ${before} to ${after}`}>
          {`${before} → `}
          <Caption bold tone="plain">
            {after}
          </Caption>
        </Caption>
      </Grow>
    </Row>
  )
}

interface Props {
  preview: Preview
  /** Off where the screen shows the warning beside its field. */
  showsWarning?: boolean
  /** Goes between the figures and their explanation. */
  children?: ReactNode
}

/** What a change of target would mean. The editor and the coach's proposal card both show it. */
export function TargetPreview({ preview, showsWarning = true, children }: Props): ReactElement {
  const { before, after, sessions, training, clampNotes, powerNote } = preview
  const { warning, reason, chance = null, testOffer } = after.assessment ?? {}
  return (
    <Stack>
      {showsWarning && warning ? <Notice kind="warning">{warning}</Notice> : null}
      <Comparison before={before} after={after} />
      {powerNote ? <Caption tone="warning">{powerNote}</Caption> : null}
      {children}
      {reason ? <Body>{reason}</Body> : null}
      {chance !== null && (
        <Caption>
          The chance is how often real runners with a result and weekly running like yours make it on race
          day.
        </Caption>
      )}
      {testOffer ? <Notice>{testOffer}</Notice> : null}
      <Stack gap={space.sm} style={styles.training}>
        <Body bold>In your training</Body>
        {sessions.map((session) => (
          <ChangedSession key={session.id} {...session} />
        ))}
        <Body style={styles.small}>{training}</Body>
        {clampNotes.map((note) => (
          <Caption key={note} tone="warning">
            {note}
          </Caption>
        ))}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs },
  line: {
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  label: { flex: 1, minWidth: 52 },
  level: { paddingTop: 2 },
  cell: { flex: 2, minWidth: 0, alignItems: 'flex-start' },
  figure: { fontVariant: ['tabular-nums'] },
  training: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
  small: { fontSize: 15 },
})
