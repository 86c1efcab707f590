import { LEG_NAMES, legSeconds, raceLegs, SPORT_LEGS, withTarget } from '@coach/engine/race'
import type { SportLeg } from '@coach/engine/race'
import type { OnboardedState } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Field, MultiChoices, Notice, Card, Stack } from '../../../../components'
import { space } from '../../../../theme'
import { OptionChips } from '../OptionChips'
import { fieldText } from './draft'
import type { ByLeg, Choice, ReadDraft } from './draft'

const OPTIONS = SPORT_LEGS.map((leg) => ({ value: leg, label: LEG_NAMES[leg], icon: 'pin-outline' as const }))

const OTHER_FORMS: Record<SportLeg, string> = {
  swim: 'or a pace such as 1:55/100m',
  bike: 'or a power such as 180 W',
  run: 'or a pace such as 5:40/km',
}

interface Props extends Pick<ReadDraft, 'pins' | 'misfit'> {
  state: OnboardedState
  texts: ByLeg<string>
  shown: Choice | null
  showsFaults: boolean
  onChange: (texts: ByLeg<string>) => void
}

export function PinnedLegsCard({
  state,
  texts,
  pins,
  misfit,
  shown,
  showsFaults,
  onChange,
}: Props): ReactElement {
  const pinned = SPORT_LEGS.filter((leg) => texts[leg] !== undefined)
  const pin = (chosen: SportLeg[]) => {
    const { legs } = raceLegs(shown ? withTarget(state, shown) : state)
    onChange(
      Object.fromEntries(
        chosen.map((leg) => [leg, texts[leg] ?? fieldText(state, legSeconds(legs, leg), leg)]),
      ),
    )
  }
  return (
    <Card>
      <MultiChoices
        label="Pin a leg"
        hint="A pinned leg keeps its time, and the others adjust."
        options={OPTIONS}
        values={pinned}
        onChange={pin}
      />
      {pinned.map((leg) => {
        const reading = pins[leg]
        const fault = showsFaults && reading && !reading.ok ? reading : null
        const type = (text: string) => onChange({ ...texts, [leg]: text })
        return (
          <Stack key={leg} gap={space.sm}>
            <Field
              label={`${LEG_NAMES[leg]} time`}
              keypad="time"
              selectTextOnFocus
              value={texts[leg]}
              onChangeText={type}
              hint={`${reading?.ok ? `Read as ${reading.reading}. ` : ''}Type a time, ${OTHER_FORMS[leg]}.`}
              error={fault?.message}
            />
            <OptionChips options={fault?.options ?? []} onPick={type} />
          </Stack>
        )
      })}
      {showsFaults && misfit ? <Notice kind="error">{misfit}</Notice> : null}
    </Card>
  )
}
