import { fitOffer } from '@coach/engine/advice'
import type { SessionTemplate } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { minutesRange, readMinutes } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useAthlete } from '../store/hooks'
import { useAnnouncement } from './announce'
import { Field } from './Field'
import { IconButton } from './IconButton'
import { Grow, Row, Stack } from './Layout'
import { Notice } from './Notice'
import { Caption } from './Text'

const NUDGE_MIN = 5

interface Props {
  template: SessionTemplate
  minutes: number
  /** Also called with a length that the session can't fit. While the text can't be read, the minutes stay. */
  onChange: (minutes: number, isUnreadable: boolean) => void
  /** The athlete takes the session that was offered instead. */
  onPick: (template: SessionTemplate, minutes: number) => void
}

export function FitControl({ template, minutes, onChange, onPick }: Props): ReactElement {
  const state = useAthlete()
  const { least, most } = minutesRange(template, state.profile)
  const { fits, message, instead } = fitOffer(state, template, minutes)
  // What was typed stays as typed, until something else changes the minutes.
  const [typed, setTyped] = useState({ text: String(minutes), minutes })
  const text = typed.minutes === minutes ? typed.text : String(minutes)
  const reading = readMinutes(text)
  const fitsText = `${message} It works in ${formatMinutes(least)} to ${formatMinutes(most)}.`
  const announcedError = useAnnouncement(reading.ok ? null : reading.message, 'error')
  const announcedFit = useAnnouncement(fits ? fitsText : null, 'value')

  const type = (next: string) => {
    const read = readMinutes(next)
    const value = read.ok ? read.value : minutes
    setTyped({ text: next, minutes: value })
    onChange(value, !read.ok)
  }
  const nudge = (round: (value: number) => number, by: number) =>
    type(String(round(minutes / NUDGE_MIN) * NUDGE_MIN + by))

  return (
    <Stack>
      <Row style={styles.row}>
        <Grow>
          <Field
            label="Time I have"
            keypad="number"
            unit="min"
            selectTextOnFocus
            value={text}
            onChangeText={type}
          />
        </Grow>
        <IconButton
          repeats
          tinted
          icon="minus"
          label="5 minutes less"
          disabled={minutes <= NUDGE_MIN}
          onPress={() => nudge(Math.ceil, -NUDGE_MIN)}
        />
        <IconButton
          repeats
          tinted
          icon="plus"
          label="5 minutes more"
          disabled={minutes > most}
          onPress={() => nudge(Math.floor, NUDGE_MIN)}
        />
      </Row>
      {!reading.ok ? (
        <Caption {...announcedError} tone="error">
          {reading.message}
        </Caption>
      ) : fits ? (
        <Caption {...announcedFit}>{fitsText}</Caption>
      ) : (
        <Notice
          kind="warning"
          title={`It doesn’t fit ${formatMinutes(minutes)}`}
          action={
            instead
              ? { title: 'Use that instead', onPress: () => onPick(instead.template, instead.minutes) }
              : undefined
          }
        >
          {message}
        </Notice>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
})
