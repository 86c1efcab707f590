import { FEELING_NAMES } from '@coach/engine/athlete'
import { feelingSchema } from '@coach/engine/records'
import type { Feeling } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Caption, Icon, pressedState, Row, Tappable } from '../../../components'
import type { IconName } from '../../../components'
import { colors, radius, space } from '../../../theme'

const FACES: Record<Feeling, IconName> = {
  great: 'emoticon-excited-outline',
  ok: 'emoticon-happy-outline',
  tired: 'emoticon-neutral-outline',
  exhausted: 'emoticon-dead-outline',
}

interface Props {
  value: Feeling | undefined
  onPick: (feeling: Feeling) => void
}

export function FeelingButtons({ value, onPick }: Props): ReactElement {
  return (
    <Row wrap gap={6} role="group" aria-label="How do you feel?">
      {feelingSchema.options.map((feeling) => {
        const isChosen = feeling === value
        return (
          <Tappable
            key={feeling}
            role="button"
            aria-label={FEELING_NAMES[feeling]}
            {...pressedState(isChosen)}
            onPress={() => onPick(feeling)}
            style={[styles.button, isChosen && styles.chosen]}
          >
            <Icon name={FACES[feeling]} size={24} color={isChosen ? colors.white : colors.green} />
            <Caption bold tone={isChosen ? 'light' : 'plain'}>
              {FEELING_NAMES[feeling]}
            </Caption>
          </Tappable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 54,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.softBorder,
  },
  chosen: { borderColor: colors.green, backgroundColor: colors.green },
})
