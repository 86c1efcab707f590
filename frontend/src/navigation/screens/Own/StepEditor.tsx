import { isRepeat } from '@coach/engine/library'
import { inZone, nudged, withStepReplaced } from '@coach/engine/own'
import type { StepPath } from '@coach/engine/own'
import { isEndurance, MOST_REPEATS } from '@coach/engine/records'
import type { SingleStep, Sport, Step, Zone } from '@coach/engine/records'
import { formatShortAmount } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Body,
  Button,
  Caption,
  Grow,
  Icon,
  Row,
  Stack,
  Stepper,
  Tappable,
  zoneWords,
} from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { colors, radius, space, TOUCH_SIZE, ZONE_COLORS } from '../../../theme'

interface Editing {
  sport: Sport
  /** The path of the step whose steppers are on show. */
  open: string | null
  onOpen: (path: string | null) => void
  onReplace: (path: StepPath, replacement: Step[]) => void
}

function Single({
  step,
  path,
  sport,
  open,
  onOpen,
  onReplace,
}: Editing & { step: SingleStep; path: StepPath }): ReactElement {
  const { profile } = useAthlete()
  const isOpen = open === path.join()
  const amount = formatShortAmount(step, sport, profile)
  const [shorter, longer] = [nudged(step, -1, sport), nudged(step, 1, sport)]
  const hasZone = step.kind !== 'rest' && isEndurance(sport)
  const remove = () => {
    onOpen(null)
    onReplace(path, [])
  }
  return (
    <Stack gap={space.sm}>
      <Tappable
        testID="editable-step"
        aria-expanded={isOpen}
        onPress={() => onOpen(isOpen ? null : path.join())}
        style={styles.row}
      >
        <View
          style={[
            styles.bar,
            { backgroundColor: step.kind === 'rest' ? colors.line : ZONE_COLORS[step.zone] },
          ]}
        />
        <Grow>
          <Body bold={step.kind === 'work'}>{step.label}</Body>
          {hasZone && <Caption>{zoneWords(step.zone)}</Caption>}
        </Grow>
        <Body bold={step.kind === 'work'}>{amount}</Body>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.green} />
      </Tappable>
      {isOpen && (
        <>
          {/* The notches are uneven, so the stepper only says which way to go. */}
          <Stepper
            label="Length"
            value={0}
            min={shorter ? -1 : 0}
            max={1}
            format={() => amount}
            onChange={(way) => onReplace(path, [(way < 0 ? shorter : longer) ?? step])}
          />
          {hasZone && (
            <Stepper
              label="Zone"
              value={step.zone}
              min={1}
              max={5}
              format={(zone) => `Z${zone}`}
              onChange={(zone) => onReplace(path, [inZone(step, zone as Zone, sport)])}
            />
          )}
          <Row wrap spread>
            <Button
              compact
              kind="quiet"
              icon="content-copy"
              title="Duplicate"
              onPress={() => onReplace(path, [step, step])}
            />
            <Button compact kind="quiet" icon="trash-can-outline" title="Remove" onPress={remove} />
          </Row>
        </>
      )}
    </Stack>
  )
}

function Rows({ steps, path, ...editing }: Editing & { steps: Step[]; path: StepPath }): ReactElement {
  return (
    <Stack gap={space.sm}>
      {steps.map((step, at) =>
        isRepeat(step) ? (
          <Stack key={at} gap={space.sm} style={styles.group}>
            <Stepper
              label={step.steps.some(isRepeat) || !isEndurance(editing.sport) ? 'Sets' : 'Repetitions'}
              value={step.repeat}
              min={1}
              max={MOST_REPEATS}
              format={(count) => `${count} ×`}
              onChange={(repeat) => editing.onReplace([...path, at], [{ ...step, repeat }])}
            />
            <Rows steps={step.steps} path={[...path, at]} {...editing} />
          </Stack>
        ) : (
          <Single key={at} step={step} path={[...path, at]} {...editing} />
        ),
      )}
    </Stack>
  )
}

/** A session's steps, with steppers for their repetitions, lengths and zones. */
export function StepEditor({
  steps,
  sport,
  onChange,
}: {
  steps: Step[]
  sport: Sport
  onChange: (steps: Step[]) => void
}): ReactElement {
  const [open, setOpen] = useState<string | null>(null)
  return (
    <Rows
      steps={steps}
      path={[]}
      sport={sport}
      open={open}
      onOpen={setOpen}
      onReplace={(path, replacement) => onChange(withStepReplaced(steps, path, replacement))}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_SIZE },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  group: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
})
