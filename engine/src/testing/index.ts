import { addDays } from '../calendar'
import { emptyState } from '../records'
import type { OnboardedState, Payload, PlannedSession, WriteType } from '../records'
import { advance, applyWrite, trimState } from '../writes'

export const MONDAY = '2027-01-04'
export const EVERY_DAY = { mon: 90, tue: 90, wed: 90, thu: 90, fri: 90, sat: 240, sun: 240 }

/** An athlete with a stepped clock, whose every change goes through the write path. */
export class TestAthlete {
  state = emptyState({
    id: 'athlete-1',
    email: 'athlete@example.com',
    createdAt: '2026-01-01T00:00:00.000Z',
    disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
    deletionRequestedAt: null,
  }) as OnboardedState
  private writes = 0

  constructor(public today = MONDAY) {}

  get clock() {
    return {
      today: this.today,
      now: new Date(Date.parse(`${this.today}T08:00:00Z`) + this.writes).toISOString(),
    }
  }

  /** Applies a write made now, or at `made.at` on `made.day`, and gives its id. */
  write<Type extends WriteType>(
    type: Type,
    payload: Payload<Type>,
    made: { at?: string; day?: string } = {},
  ) {
    const id = `write-${++this.writes}`
    const write = { id, at: this.clock.now, day: this.today, ...made, type, payload }
    this.state = trimState(applyWrite(this.state, write, this.clock), this.today) as OnboardedState
    return id
  }

  goTo(day: string) {
    this.today = day
    this.state = trimState(advance(this.state, this.clock), day) as OnboardedState
  }

  sessionsOn(day: string) {
    return this.state.sessions.filter((session) => session.date === day)
  }

  /** Does the open sessions as told for this many days: all of them, or those that `does` picks. */
  train(days: number, does: (session: PlannedSession) => boolean = () => true) {
    for (let count = 0; count < days; count++) {
      for (const session of this.sessionsOn(this.today)) {
        const { id: sessionId, durationMin, zone, status } = session
        if (status === 'planned' && does(session))
          this.write('sessionDone', { sessionId, durationMin, rpe: zone * 2 - 1 })
      }
      this.goTo(addDays(this.today, 1))
    }
  }
}

type Onboarding = Payload<'onboarded'>
interface Options {
  today?: string
  profile?: Partial<Onboarding['profile']>
  goal?: Partial<Onboarding['goal']>
  recentResult?: Onboarding['recentResult']
}

/** By default a 25:00 5K runner with 6 hours a week and a marathon on the Sunday of week 20. */
export function onboardedAthlete({ today = MONDAY, profile, goal, recentResult }: Options = {}) {
  const athlete = new TestAthlete(today)
  athlete.write('onboarded', {
    profile: { sport: 'run', weeklyHours: 6, availability: EVERY_DAY, timezone: 'Europe/Paris', ...profile },
    goal: { type: 'race', distance: 'marathon', raceDate: addDays(today, 139), ...goal },
    recentResult: recentResult === undefined ? { distanceM: 5000, timeSec: 1500 } : recentResult,
  })
  return athlete
}
