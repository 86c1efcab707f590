import type { AthleteState } from '../records'

/** Release 0.1.0 put a day in the keys of episodes, and of sessions that the athlete added. */
const KEY_WITH_DAY = /^(session:\w+:.+):\d{4}-\d\d-\d\d$|^episode:\d{4}-\d\d-\d\d:(.+)$/

export function upgradeStamps(old: AthleteState['stamps']): AthleteState['stamps'] {
  const stamps: AthleteState['stamps'] = {}
  for (const [stored, at] of Object.entries(old)) {
    const [, session, episodeId] = KEY_WITH_DAY.exec(stored) ?? []
    const key = session ?? (episodeId ? `episode:end:${episodeId}` : stored)
    if (at > (stamps[key] ?? '')) stamps[key] = at
  }
  return stamps
}
