import { ZONE_NAMES, ZONE_RPE, ZONE_TALK, ZONES } from '@coach/engine/library'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Labelled, Row, Stack, Tappable } from '../../../components'
import { colors, radius, space, TOUCH_SIZE } from '../../../theme'

const LABEL = 'How hard was it? (RPE)'
const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
]

interface Props {
  value: number | null
  onChange: (rpe: number) => void
  error?: string
}

export function RpePicker({ value, onChange, error }: Props): ReactElement {
  const zone = value === null ? undefined : ZONES.find((each) => value <= ZONE_RPE[each][1])
  const hint = zone
    ? `${ZONE_NAMES[zone]}. ${ZONE_TALK[zone]}.`
    : '1 is barely any effort, and 10 is all you had.'
  return (
    <Labelled label={LABEL} hint={hint} error={error}>
      <Stack role="radiogroup" aria-label={LABEL} gap={space.sm}>
        {ROWS.map((row) => (
          <Row key={row[0]}>
            {row.map((rpe) => (
              <Tappable
                key={rpe}
                role="radio"
                aria-checked={rpe === value}
                onPress={() => onChange(rpe)}
                style={[styles.cell, rpe === value && styles.chosen]}
              >
                <Body bold tone={rpe === value ? 'light' : 'plain'}>
                  {rpe}
                </Body>
              </Tappable>
            ))}
          </Row>
        ))}
      </Stack>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.softBorder,
  },
  chosen: { backgroundColor: colors.green, borderColor: colors.green },
})
