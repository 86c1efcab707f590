import type { ActivitySport } from '@coach/engine/records'
import { isActive, speedOf } from './steps'
import type { Step } from './steps'
import { between, eachWindow, meanOf, median, sumOf } from './sums'

/** In metres a second. */
interface Speeds {
  /** Beyond anyone, even for a few seconds. */
  burst: number
  /** Beyond anyone for minutes. */
  held: number
  /** From here on, a held speed is judged against the workout's usual speed and heart rate. */
  doubted: number
}

const RUNNING: Speeds = { burst: 10, held: 7.2, doubted: 5 }
const ANY_SPORT: Speeds = { burst: 35, held: 25, doubted: 25 }
const HELD_SEC = 180

const STANDING = { speed: 0.4, sec: 300, jitter: 1 }
/** Stops are part of a walk, and its steep parts are as slow as standing. */
const BRISK_WALK = 1.5
/** Shorter gaps stay part of the workout, as stops at a crossing do for a watch. */
const PAUSE_SEC = 180
/** A gap crossed at about the usual speed is a tunnel, not a pause. */
const IN_A_TUNNEL = { least: 0.5, most: 1.4 }
const LIFT = { leastSec: 60, leastSteps: 3, leastShare: 1 / 3, longestHaltSec: 180 }
const LEAST_WORKOUT_SEC = 300

interface Usual {
  speed: number
  hr: number | undefined
}

function usualIn(steps: Step[], { held }: Speeds): Usual | undefined {
  const moving = steps.filter((step) => !step.isGap && speedOf(step) > STANDING.speed && speedOf(step) < held)
  const speed = median(moving.map(speedOf))
  return speed === undefined ? undefined : { speed, hr: median(moving.map(({ hr }) => hr ?? NaN)) }
}

function withGapsMarked(steps: Step[], usual: Usual | undefined): Step[] {
  return steps.map((step) => {
    const share = speedOf(step) / (usual?.speed ?? Infinity)
    const isTunnel = share >= IN_A_TUNNEL.least && share <= IN_A_TUNNEL.most
    if (!step.isGap || step.sec < PAUSE_SEC || isTunnel) return { ...step }
    return { ...step, kind: 'pause', metres: share > IN_A_TUNNEL.most ? 0 : step.metres }
  })
}

/** The steps that lie in any run of `leastSec` that passes the test. */
function inWindows(
  steps: Step[],
  leastSec: number,
  passes: (speed: number, window: () => Step[]) => boolean,
): Step[] {
  const [sec, metres] = [between(steps, (step) => step.sec), between(steps, (step) => step.metres)]
  const found: Step[] = []
  let next = 0
  eachWindow(steps.length, sec, leastSec, (from, to) => {
    if (!passes(metres(from, to) / sec(from, to), () => steps.slice(from, to))) return
    found.push(...steps.slice(Math.max(next, from), to))
    next = to
  })
  return found
}

/** How many times their usual speed an athlete is believed to hold, by how far their heart rate rose. */
function believedAt(beatsOverUsual: number): number {
  if (beatsOverUsual >= 5) return Infinity
  return beatsOverUsual <= -10 ? 1.3 : 1.8
}

function tooFastIn(steps: Step[], usual: Usual, { burst, held, doubted }: Speeds): Set<Step> {
  const limitAt = (beats: number): number =>
    Math.min(held, Math.max(doubted, believedAt(beats) * usual.speed))
  const lowest = limitAt(-Infinity)
  const beatsIn = (window: Step[]): number => (meanOf(window, ({ hr }) => hr) ?? NaN) - (usual.hr ?? NaN)
  const inDoubt = inWindows(
    steps,
    HELD_SEC,
    (speed, window) => speed > lowest && speed > limitAt(beatsIn(window())),
  )
  return new Set([
    ...steps.filter((step) => speedOf(step) > (step.isGap ? IN_A_TUNNEL.most * usual.speed : burst)),
    ...inDoubt.filter((step) => speedOf(step) > lowest),
  ])
}

/** Steps that are too fast, close together and for long enough, are a lift. Its halts and its parking go with it. */
function markLifts(steps: Step[], tooFast: Set<Step>): void {
  const sec = between(steps, (step) => step.sec)
  const groups: number[][] = []
  steps.forEach((step, index) => {
    if (!tooFast.has(step)) return
    const group = groups.at(-1)
    if (group && sec((group.at(-1) as number) + 1, index) <= LIFT.longestHaltSec) group.push(index)
    else groups.push([index])
  })
  for (const group of groups) {
    const [from, to] = [group[0] as number, (group.at(-1) as number) + 1]
    const fastSec = sumOf(group, (index) => sec(index, index + 1))
    if (group.length < LIFT.leastSteps || fastSec < Math.max(LIFT.leastSec, LIFT.leastShare * sec(from, to)))
      continue
    const first = sec(0, from) <= LIFT.longestHaltSec ? 0 : from
    const end = sec(to, steps.length) <= LIFT.longestHaltSec ? steps.length : to
    for (const step of steps.slice(first, end)) step.kind = 'lift'
  }
}

/** A jump counts at the usual speed, also for the time before it in which a lost fix stood still. */
function mendJumps(steps: Step[], tooFast: Set<Step>, usual: Usual): void {
  let stillSec = 0
  for (const step of steps) {
    if (tooFast.has(step)) step.metres = Math.min(step.metres, usual.speed * (step.sec + stillSec))
    stillSec = step.metres === 0 ? stillSec + step.sec : 0
  }
}

function markStanding(steps: Step[]): void {
  for (const step of inWindows(steps, STANDING.sec, (speed) => speed < STANDING.speed))
    if (speedOf(step) < STANDING.jitter) step.kind = 'pause'
}

/**
 * The steps with their pauses and lifts marked, and the receiver's jumps mended. Where next to nothing would be
 * left, the file is of another sport than it says, and only its gaps are marked.
 */
export function cleaned(recorded: Step[], sport: ActivitySport): Step[] {
  const speeds = sport === 'run' ? RUNNING : ANY_SPORT
  const usual = usualIn(recorded, speeds)
  const steps = withGapsMarked(recorded, usual)
  if (!usual) return steps

  const timed = steps.filter(isActive)
  const tooFast = tooFastIn(timed, usual, speeds)
  markLifts(timed, tooFast)
  mendJumps(timed.filter(isActive), tooFast, usual)
  if (usual.speed >= BRISK_WALK) markStanding(timed.filter(isActive))
  const left = timed.filter(isActive)
  const isWorkout = left.length === timed.length || sumOf(left, ({ sec }) => sec) >= LEAST_WORKOUT_SEC
  return isWorkout ? steps : withGapsMarked(recorded, usual)
}
