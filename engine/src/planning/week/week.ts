import { addDays } from '../../calendar'
import { FAMILIES, findTemplate } from '../../library'
import { equipmentOf } from '../../records'
import type {
  Day,
  EnduranceSport,
  Equipment,
  OnboardedState,
  Role,
  SessionTemplate,
  Sport,
  TemplatePhase,
} from '../../records'
import { trainingHistory } from '../history'
import { levelOf, levelsBefore } from '../levels'
import type { Levels } from '../levels'
import { basisOf, isNormalWeek } from '../season'
import type { SeasonWeek } from '../season'
import { Board } from './board'
import { Entry, factsOf, minutesOf } from './entry'
import type { Job } from './entry'
import { Memory } from './memory'

export type Family = readonly [SessionTemplate, ...SessionTemplate[]]
export const builtIn = (id: string): SessionTemplate => findTemplate(id) as SessionTemplate
export const EASY = {
  run: builtIn('run-easy-1'),
  bike: builtIn('bike-endurance-1'),
  swim: builtIn('swim-aerobic-1'),
}

/** What a week's plan rests on. It reads only the weeks before, so a week doesn't shift as it is lived. */
export interface Past {
  levels: Levels
  memory: Memory
}

export function pastBefore(state: OnboardedState, weekStart: Day, today: Day): Past {
  const basis = basisOf(state, weekStart)
  const levels = levelsBefore(state, trainingHistory(state, today, basis), basis, addDays(weekStart, 7))
  const memory = new Memory(state, basis)
  if (basis !== weekStart) memory.onSundays = new Memory(state, weekStart).onSundays
  return { levels, memory }
}

const BY_ROLE = new Map<string, Family[]>()
for (const family of FAMILIES.values() as Iterable<Family>) {
  const key = family[0].sport + family[0].role
  BY_ROLE.set(key, [...(BY_ROLE.get(key) ?? []), family])
}

/** A week that is being planned, and the library as it suits that week. */
export class Week extends Board {
  readonly memory: Memory
  readonly isTri: boolean
  readonly isNormal: boolean
  readonly phase: TemplatePhase
  readonly equipment: Equipment[]

  constructor(
    state: OnboardedState,
    row: SeasonWeek,
    private readonly past: Past,
  ) {
    super(state, row)
    const { phase } = row
    this.memory = past.memory
    this.isTri = state.profile.sport === 'tri'
    this.isNormal = isNormalWeek(row)
    this.phase = phase === 'race' ? 'taper' : phase === 'recovery' || phase === 'offseason' ? 'base' : phase
    this.equipment = equipmentOf(state.profile)
  }

  get unfilled(): number {
    return this.size - minutesOf(this.entries)
  }

  dateOf(day: number): Day {
    return addDays(this.row.weekStart, day)
  }

  /** A sport's training, without races and fillers, and what is left of its minutes. */
  of(sport: Sport): Entry[] {
    return this.entries.filter((each) => each.sport === sport && each.job !== 'race' && each.job !== 'filler')
  }

  left(sport: EnduranceSport): number {
    return this.row.sports[sport] - minutesOf(this.of(sport))
  }

  entry(job: Job, template: SessionTemplate, wish: number): Entry {
    return new Entry(job, this.profile, wish).use(template)
  }

  earned(family: Family): number {
    return levelOf(this.past.levels, family[0])
  }

  /** Some families are planned only for those who made them favourites. */
  families(sport: Sport, role: Role): Family[] {
    const suits = ({ 0: { distances, byChoice, family } }: Family): boolean =>
      distances.includes(this.state.goal.distance) && (!byChoice || this.profile.favourites.includes(family))
    return BY_ROLE.get(sport + role)?.filter(suits) ?? []
  }

  isUsable(template: SessionTemplate): boolean {
    const { sport, equipment, raceDistance, isClassic, zone } = template
    const { row } = this
    if (equipment.length > 0 && !equipment.every((item) => this.equipment.includes(item))) return false
    if ((isClassic && row.isNovice) || (raceDistance && raceDistance !== this.state.goal.distance))
      return false
    if (sport === 'strength') return zone < 4 || !(row.isNovice || row.isEasy)
    const { topZone, isSound } = factsOf(template, this.profile)
    const isGentle = sport === 'run' ? row.isRunEasy : row.isEasy
    return isSound && topZone <= (isGentle ? 2 : this.allowsZone5 || sport === 'swim' ? 5 : 4)
  }

  /** The highest level, up to `top`, that keeps all of its work in these minutes. */
  levelIn(family: readonly SessionTemplate[], minutes: number, top = Infinity): SessionTemplate | undefined {
    return family.findLast(
      (each) => each.level <= top && factsOf(each, this.profile).whole <= minutes && this.isUsable(each),
    )
  }

  /**
   * Of a role's families, the one that has waited longest. A favourite comes round sooner, strength keeps to its
   * families for a block, and a taper brings nothing new.
   */
  nextInTurn(sport: Sport, role: Role, minutes: number): SessionTemplate | undefined {
    const { memory, profile, phase } = this
    const turnOf = (family: string): number => {
      const weeks = memory.weeksSince(family)
      return sport === 'strength' && weeks <= this.row.blockIndex
        ? 100 - weeks
        : weeks * (profile.favourites.includes(family) ? 3 : 1)
    }
    const waiting = this.families(sport, role)
      .filter(
        ({ 0: { phases, family } }) =>
          phases.includes(phase) && this.entries.every((each) => each.template?.family !== family),
      )
      .map((family) => ({ family, weeks: turnOf(family[0].family) }))
    for (const { family } of waiting.sort((a, b) => b.weeks - a.weeks)) {
      const known = phase === 'taper' ? family.filter((each) => memory.times(each) > 0) : family
      const template = this.levelIn(known, minutes, this.earned(family))
      if (template) return template
    }
    return undefined
  }
}
