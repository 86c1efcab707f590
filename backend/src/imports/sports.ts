import type { ActivitySport } from '@coach/engine/records'

const WORDS: [ActivitySport, RegExp][] = [
  [
    'run',
    /\b(?:(?:trail|park)?run(?:ning)?|jog(?:ging)?|treadmill|lauf(?:en)?|hardlopen|course a pied|carrera|corrida|corsa)\b/,
  ],
  [
    'bike',
    /\b(?:bik(?:e|ing)|(?:bi)?cycl(?:e|ing)|ride|mtb|spin(?:ning)?|radfahr(?:en|t)|fietsen|velo|ciclismo)\b/,
  ],
  ['swim', /\b(?:swim(?:ming)?|schwimmen|zwemmen|natation|natacion|nuoto)\b/],
  ['strength', /\b(?:strength|weights?|weightlifting|crossfit)\b/],
  ['mobility', /\b(?:mobility|yoga|pilates|stretch(?:ing)?|flexibility)\b/],
  [
    'other',
    /\b(?:walk(?:ing)?|hik(?:e|ing)|ski(?:ing)?|row(?:ing)?|e ?bik(?:e|ing)|e mountain|motor\w*|horse\w*)\b/,
  ],
]

/**
 * The sport in a platform's type or an activity's title, such as "VirtualRide" or "Morning Run". Undefined where
 * it names none. One that names two is "other", so that a ride is never taken for a run and fed to the forecast.
 */
export function sportNamed(name: string): ActivitySport | undefined {
  const words = name
    .slice(0, 200)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z])/g, '$1$3 $2$4')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
  const named = WORDS.filter(([, pattern]) => pattern.test(words))
  return named.length > 1 ? 'other' : named[0]?.[0]
}

/** The sport of the first of these texts that names one. */
export function firstSportNamed(...names: string[]): ActivitySport {
  return names.map(sportNamed).find(Boolean) ?? 'other'
}
