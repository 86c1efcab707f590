import type { Sport } from '@coach/engine/records'
import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Field } from '../../../components'

const EXAMPLES: Record<Sport, string> = {
  run: '2k wu, 3 x (4 x 400) @ 5k pace off 60s, 3 min between sets',
  bike: '15 min wu, 3 x 12 min @ 90%, 4 min easy, 10 min cd',
  swim: '400 wu, 10 x 100 @ CSS, 15s rest, 200 cd',
  strength: '3 x 10 squats, 3 x 8 push-ups, 3 x 45s plank, 60s rest',
  mobility: 'Pigeon 60s, couch stretch 60s, forward fold 45s',
}

/** Half-typed text can't be read either, so its fault is shown only once the typing stops. */
const PAUSE_MS = 900

interface Props {
  sport: Sport
  text: string
  fault: string | null
  /** Save was pressed, so the fault is shown at once. */
  hasTried: boolean
  onChange: (text: string) => void
}

export function ShorthandField({ sport, text, fault, hasTried, onChange }: Props): ReactElement {
  const [settled, setSettled] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  const isDue = hasTried || (text !== '' && settled === text)
  return (
    <Field
      label="Session"
      hint={`Type or paste it. For example: ${EXAMPLES[sport]}`}
      error={(isDue && fault) || undefined}
      multiline
      numberOfLines={4}
      textAlignVertical="top"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      style={styles.text}
      value={text}
      onChangeText={onChange}
    />
  )
}

const styles = StyleSheet.create({
  text: { minHeight: 104 },
})
