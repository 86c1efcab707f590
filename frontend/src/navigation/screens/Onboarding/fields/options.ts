export const POOL_OPTIONS = [
  { value: '25m', label: '25 m' },
  { value: '50m', label: '50 m' },
  { value: '25yd', label: '25 yd' },
] as const

export const BIKE_OPTIONS = [
  { value: 'road', label: 'Road bike' },
  { value: 'clip_ons', label: 'Clip-on bars' },
  { value: 'triathlon', label: 'Triathlon bike' },
] as const

export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const

/** The usual answers in order, with the present one among them. */
export function among(usual: number[], present: number | null): number[] {
  return [...new Set(present === null ? usual : [...usual, present])].sort((a, b) => a - b)
}
