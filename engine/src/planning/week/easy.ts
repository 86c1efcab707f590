import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport } from '../../records'
import { clamp } from '../amounts'
import { WALK_BREAKS } from '../experience'
import { FOUR_RUNS_FROM_MIN, SHORTEST_SESSION_MIN } from '../season'
import { factsOf } from './entry'
import type { Entry } from './entry'
import { ON_HILLS } from './intensity'
import { roomFor } from './limits'
import { heldBy, LONG } from './long'
import { daysFor, grow, place, shrink } from './place'
import { builtIn, EASY } from './week'
import type { Week } from './week'

/** The minutes that an easy session needs to be worth adding, its usual length, its most, and its most after a race. */
const EASY_MIN = {
  run: { worthwhile: 30, usual: 60, most: 110, recovery: 30 },
  bike: { worthwhile: 40, usual: 90, most: 200, recovery: 45 },
  swim: { worthwhile: 25, usual: 45, most: 80, recovery: 25 },
}
/** Where a week has no more left. */
export const SHORTEST_EASY_MIN = 15
const FILLER_MIN = { usual: 75, most: 180 }

/** A learner's session is their rung, cut only where its day or its week is too small. After the race, anyone's is a short recovery. */
export function addEasy(week: Week, sport: EnduranceSport, days?: number[]): Entry | undefined {
  const { row, profile } = week
  const rung = row.rungs[sport]
  const entry = week.entry('easy', rung ?? EASY[sport], clamp(week.left(sport), 20, EASY_MIN[sport].usual))
  if (!rung)
    entry.use(
      EASY[sport],
      Math.min(entry.minutes, row.longest[sport], Math.max(SHORTEST_EASY_MIN, week.unfilled)),
    )
  else {
    const { least, natural } = factsOf(rung, profile)
    // Race week's longest days lie side by side, so its sessions are cut to every second one.
    const nth = week.of(sport).length * (row.phase === 'race' ? 2 : 1)
    const free = row.days.map((day) => day.free).sort((a, b) => b - a)[nth] ?? 0
    const part = Math.floor((row.sports[sport] - (row.long[sport]?.minutes ?? 0)) / 2)
    entry.use(rung, clamp(Math.min(free, part), least, entry.minutes)).most = entry.wish = natural
  }
  if (!place(week, entry, days ?? daysFor(week, entry))) return undefined
  const isAfterRace = week.entries.some(
    ({ job, day, minutes }) => job === 'race' && minutes === 0 && day < entry.day,
  )
  if (!rung && (row.phase === 'recovery' || isAfterRace))
    entry.use(builtIn(`${sport}-recovery-1`), entry.minutes).most = Math.max(
      entry.minutes,
      EASY_MIN[sport].recovery,
    )
  return entry
}

function addGym(week: Week, sport: 'strength' | 'mobility', minutes: number): Entry | undefined {
  for (const room of [minutes, Math.min(minutes, sport === 'strength' ? 17 : 8)]) {
    const template = week.nextInTurn(sport, sport, room)
    const entry = template && place(week, week.entry(sport, template, minutes))
    if (entry) return entry
  }
  return undefined
}

/** The sessions that no week goes without, such as a triathlete's second swim, a learner's three runs, and strength. */
export function placeNeeded(week: Week): void {
  const { row, isTri } = week
  const runnersRuns = row.sports.run >= FOUR_RUNS_FROM_MIN * Math.max(0.8, row.share) ? 4 : 3
  const learnersRuns = row.phase === 'race' ? 2 : 3
  const runs = row.rungs.run ? learnersRuns : isTri ? 2 : runnersRuns
  const least = { swim: row.leastSwims + (row.rungs.swim ? 1 : 0), run: runs, bike: 1 }
  for (const sport of row.rungs.run ? ENDURANCE_SPORTS : (['swim', 'run', 'bike'] as const)) {
    // The first two of a sport are placed even where its minutes have run out.
    const isSure = (count: number): boolean =>
      count < (isTri ? 2 : 3) && row.sports[sport] > 0 && row.share > 0.5
    for (let count = week.of(sport).filter(({ after }) => !after).length; count < least[sport]; count++)
      if (isSure(count) || week.left(sport) >= (row.rungs[sport]?.durationMin ?? 25) * 0.8)
        addEasy(week, sport)
  }
  for (let count = 0; count < row.strengthSessions; count++) {
    if (addGym(week, 'strength', row.strengthMin) || count > 0) continue
    // Where every free day is the eve of a hard run, a second hard run gives way.
    const spare = week.of('run').filter(({ isHard }) => isHard)[1]
    if (spare?.job !== 'quality' || spare.isChosen) continue
    spare.isHard = false
    if (addGym(week, 'strength', row.strengthMin)) spare.job = 'easy'
    else spare.isHard = true
  }
}

/** No easy session outlasts its sport's long one, or half of one with walk breaks, unless that is very short. */
export function ceilingOf({ row, entries }: Week, sport: EnduranceSport): number {
  const part = sport === 'run' && entries.some(({ template }) => template?.family === WALK_BREAKS) ? 0.5 : 1
  return clamp((row.long[sport]?.minutes ?? Infinity) * part, sport === 'swim' ? 0 : 35, EASY_MIN[sport].most)
}

export const flexible = (week: Week, sport: EnduranceSport): Entry[] =>
  week.of(sport).filter(({ job }) => job !== 'long')

/** Lengthens a sport's sessions by up to `minutes`, and adds easy ones where they would grow past their usual length. */
function fillSport(week: Week, sport: EnduranceSport, minutes: number): void {
  const { row } = week
  const { worthwhile, usual } = EASY_MIN[sport]
  const rest = Math.max(0, week.unfilled - minutes)
  // A taper keeps the number of sessions, and shortens each.
  const length =
    usual *
    (week.isTri && sport === 'run' ? 0.9 : 1) *
    (week.phase === 'taper' ? Math.max(0.6, row.share) : 1)
  const most = sport === 'run' && row.sports.run < FOUR_RUNS_FROM_MIN ? 3 : week.isTri ? 4 : 6
  for (const isUsual of [true, false]) {
    const ceiling = Math.min(ceilingOf(week, sport), isUsual ? length : Infinity)
    const canAdd = (): boolean => !row.rungs[sport] && (!isUsual || week.of(sport).length < most)
    const least = isUsual || (sport === 'bike' && minutes < Infinity) ? worthwhile : SHORTEST_SESSION_MIN
    do grow(week, flexible(week, sport), week.unfilled - rest, ceiling)
    while (week.unfilled - rest >= least && canAdd() && addEasy(week, sport))
  }
}

/** Running that the limits cut becomes easy riding where there is a bike, and else walking. */
function addFillers(week: Week): void {
  const { equipment } = week
  const ride = equipment.includes('bike')
    ? EASY.bike
    : equipment.includes('trainer') && builtIn('bike-indoor-endurance-3')
  for (const template of [...(ride && !week.isTri ? [ride] : []), builtIn('run-walking-1')]) {
    while (week.unfilled >= SHORTEST_SESSION_MIN) {
      const entry = place(week, week.entry('filler', template, Math.min(week.unfilled, FILLER_MIN.usual)))
      if (!entry) break
      grow(week, [entry], week.unfilled, week.unfilled < FILLER_MIN.usual ? Infinity : FILLER_MIN.usual)
    }
  }
}

/** Uses up a week's last minutes in the sessions that are open to it, and then in new ones, which it gives. */
export function topUp(week: Week, isOpen: (entry: Entry) => boolean): Entry[] {
  const added: Entry[] = []
  for (const sport of ENDURANCE_SPORTS)
    grow(week, flexible(week, sport).filter(isOpen), week.unfilled, ceilingOf(week, sport))
  for (const sport of ['bike', 'run'] as const) {
    const isWanted = week.unfilled >= SHORTEST_SESSION_MIN && week.left(sport) >= 10 && !week.row.rungs[sport]
    const easy = isWanted && addEasy(week, sport)
    if (!easy) continue
    grow(week, [easy], week.unfilled, ceilingOf(week, sport))
    added.push(easy)
  }
  for (let open = week.entries.filter(isOpen); week.unfilled > 0; open = added.slice(-1)) {
    for (const job of ['filler', 'mobility', 'strength'])
      for (const entry of open) if (entry.job === job) grow(week, [entry], week.unfilled, FILLER_MIN.most)
    const mobility = week.unfilled >= 5 && addGym(week, 'mobility', Math.min(20, week.unfilled))
    if (!mobility) break
    added.push(mobility)
  }
  return added
}

/** The long run, if the other runs leave it over its share of the week, and the minutes that they allow it. */
export function overlongRun(week: Week): [Entry, room: number] | undefined {
  const long = week.entries.find(({ isLongRun, isChosen }) => isLongRun && !isChosen)
  const room = long ? roomFor(week, long, true) : 0
  return long && room > 0 && room < long.minutes ? [long, room] : undefined
}

export function holdLongRun(week: Week): void {
  const [long, room = 0] = overlongRun(week) ?? []
  if (!long?.template) return
  const stillFits = factsOf(long.template, week.profile).least <= room
  long.use(stillFits ? long.template : LONG.run(week, room), room).most = room
}

/** Gives one easy session in each sport some skill work, and each other swim the repeats that fit its minutes. */
function addVariety(week: Week, sport: EnduranceSport): void {
  const hasHills = week.entries.some(
    ({ template }) => template?.sport === sport && ON_HILLS.test(template.family),
  )
  const plain = week.of(sport).filter(({ template, job }) => job === 'easy' && template === EASY[sport])
  plain.forEach((entry, at) => {
    const skill =
      at === 0 && week.row.days[entry.day]?.allowsHard && week.nextInTurn(sport, 'technique', entry.minutes)
    const fits =
      skill &&
      factsOf(skill, week.profile).most >= entry.minutes &&
      !(hasHills && ON_HILLS.test(skill.family))
    const template = fits ? skill : sport === 'swim' && heldBy(week, 'swim-aerobic', entry.minutes)
    if (template) entry.use(template, entry.minutes)
  })
}

/** Brings a week to its size: each sport to its minutes, what one can't hold to the others, and the rest to fillers. */
export function fillWeek(week: Week): void {
  const { row } = week
  const sports = ENDURANCE_SPORTS.filter((sport) => row.sports[sport] > 0)
  if (row.mobilityMin > 0) addGym(week, 'mobility', row.mobilityMin)
  for (const entry of [...week.of('strength'), ...week.of('mobility')])
    grow(week, [entry], (5 - (entry.minutes % 5)) % 5)
  // In a tight week a few minutes of the long swim keep the long run within its share.
  shrink(week.of('swim'), Math.min(3, week.left('run') - week.unfilled))
  for (const sport of sports) {
    fillSport(week, sport, week.left(sport))
    if (sport === 'run' && overlongRun(week) && !row.rungs.run) addEasy(week, 'run')
  }
  for (const sport of week.unfilled < EASY_MIN.bike.worthwhile ? sports : [])
    grow(week, flexible(week, sport), week.unfilled, ceilingOf(week, sport))
  for (const sport of [...sports].sort()) if (week.unfilled > 0) fillSport(week, sport, Infinity)
  holdLongRun(week)
  // In race week, rest does more than filled hours.
  if (week.unfilled > 0 && (row.phase !== 'race' || row.isOpening)) {
    addFillers(week)
    topUp(week, () => true)
  }
  for (const sport of sports) addVariety(week, sport)
}
