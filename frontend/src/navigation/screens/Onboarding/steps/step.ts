import type { Answers, Problems } from '../answers'

export interface StepProps {
  answers: Answers
  problems: Problems
  onChange: (patch: Partial<Answers>) => void
}

/** The value and handler of a field whose text is kept as typed. */
export function typedField(
  { answers, onChange }: StepProps,
  name: keyof Answers['typed'],
): { value: string; onChangeText: (text: string) => void } {
  return {
    value: answers.typed[name],
    onChangeText: (text) => onChange({ typed: { ...answers.typed, [name]: text } }),
  }
}
