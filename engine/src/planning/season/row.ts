import type { Day, EnduranceSport, Phase, PlannedSession, SessionTemplate, WeekLog } from '../../records'
import type { PlanDay } from './days'
import type { BySport, Length } from './demands'

/** A row of the season's table: everything about a week but its sessions. It is filled in from the top down. */
export class SeasonWeek {
  phase: Phase = 'recovery'
  /** Weeks since the phase began, and normal weeks since the last deload. A block lies between two deloads. */
  phaseIndex = 0
  blockIndex = 0
  isDeload = false
  /** The week's size against a normal week's. Zero once the goal is over. */
  share = 1
  /** From 0 as the build begins to 1 in the last week before the taper. */
  progress = 0
  days: PlanDay[] = []
  tuneUps: PlannedSession[] = []
  /** The plan's first week, and after a part week the second. */
  isOpening = false
  /** Big weeks alternate with lighter ones, counted back from the week of the longest sessions. */
  isBig = false
  /** The big weeks, and the normal ones, from the next up to that week. Negative once it is past. */
  bigLeft = -1
  normalLeft = -1

  /** The full week, what this week offers, and the most that it may ask for. */
  normalMinutes = 0
  minutes = 0
  capMinutes = 0
  heldBy: 'hours' | 'days' | 'start' | 'growth' | 'done' | 'restart' = 'hours'
  /** The last normal week, which the cap refers to. */
  reference: WeekLog | undefined = undefined
  restartShare = 1
  /** The goal began in it, or a race cuts it short. */
  isPartial = false

  isNovice = false
  /** Nothing is hard: in any sport, or in running alone. */
  isEasy = false
  isRunEasy = false
  /** The session of someone who is still learning to run or swim without a break. */
  rungs: Partial<Record<EnduranceSport, SessionTemplate>> = {}
  /** The most running in a normal week while legs build up, and in this week. */
  runLimitMinutes: number | null = null
  mostRunMin = Infinity
  /** Each sport's longest recent session, and the most that one may last in this week. */
  proven: BySport = { run: 0, bike: 0, swim: 0 }
  longest: BySport = { run: 0, bike: 0, swim: 0 }

  sports: BySport = { run: 0, bike: 0, swim: 0 }
  long: Partial<Record<EnduranceSport, Length & { date: Day }>> = {}
  longRunShare = 0.5
  leastSwims = 0
  strengthSessions = 0
  strengthMin = 0
  mobilityMin = 0
  /** The running of a normal week at this point, and this week's at the middle of zone 2. */
  normalRunMin = 0
  runM = 0

  constructor(readonly weekStart: Day) {}
}

export function isNormalWeek({ phase, isDeload }: Pick<SeasonWeek, 'phase' | 'isDeload'>): boolean {
  return !isDeload && phase !== 'taper' && phase !== 'race' && phase !== 'recovery'
}
