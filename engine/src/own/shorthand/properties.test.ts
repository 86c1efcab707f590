import fc from 'fast-check'
import { expect, it } from 'vitest'
import { isRepeat } from '../../library'
import { ownDraftSchema, SPORTS } from '../../records'
import { EXAMPLES, read } from './testing/examples'

const oneOf = fc.constantFrom
const seconds = (least, most) =>
  fc.integer({ min: least / 15, max: most / 15 }).map((count) => ({ sec: count * 15 }))
const metres = (unit, most) => fc.integer({ min: 1, max: most / unit }).map((count) => ({ m: count * unit }))
const step = (kind, zones, ...amounts) =>
  fc.tuple(oneOf(...zones), fc.oneof(...amounts)).map(([zone, amount]) => ({ kind, zone, ...amount }))

/** A warm-up, up to three sets of which any may be nested, and a cool-down. */
function sessions(sport) {
  const distances = sport === 'swim' ? [metres(25, 400)] : sport === 'run' ? [metres(100, 2000)] : []
  const effort = step('work', [3, 4, 5], seconds(30, 300), ...distances)
  const pause = step(sport === 'swim' ? 'rest' : 'recovery', [1], seconds(15, 180))
  const repeat = (most, ...steps) =>
    fc.record({ repeat: fc.integer({ min: 2, max: most }), steps: fc.tuple(...steps) })
  const set = fc.oneof(
    repeat(8, effort, pause),
    repeat(3, effort, effort, pause),
    repeat(2, repeat(4, effort, pause), pause),
  )
  const frame = (kind, zone) =>
    fc.array(step(kind, [zone], seconds(300, 900), ...distances), { maxLength: 1 })
  return fc
    .tuple(frame('warmup', 2), fc.array(set, { minLength: 1, maxLength: 3 }), frame('cooldown', 1))
    .map((parts) => parts.flat())
}

/** One athlete's way of writing. */
const styles = fc.record({
  times: oneOf('x', ' x ', ' × ', ' * '),
  between: oneOf(', ', '; ', '\n', ', then '),
  brackets: oneOf('()', '[]'),
  countLast: fc.boolean(),
  minutes: oneOf(' min', 'mins', ' minutes', "'"),
  seconds: oneOf(' sec', 'secs', ' seconds', '"'),
  isClock: fc.boolean(),
  metres: oneOf('', 'm', ' m', ' metres'),
  zone: oneOf(' Z', ' @ z', ' at zone '),
  pause: oneOf(' recovery', ' rec'),
  frame: oneOf([' wu', ' cd'], [' warm up', ' cool down'], [' W/U', ' C/D']),
})

function written(steps, style, between = style.between) {
  const amount = ({ sec, m }) => {
    if (m) return `${m}${style.metres}`
    if (sec % 60 === 0) return `${sec / 60}${style.minutes}`
    return style.isClock ? `${Math.floor(sec / 60)}:${sec % 60}` : `${sec}${style.seconds}`
  }
  const one = (each) => {
    if (!isRepeat(each))
      return (
        amount(each) +
        ({ work: style.zone + each.zone, warmup: style.frame[0], cooldown: style.frame[1] }[each.kind] ??
          style.pause)
      )
    const group = style.brackets[0] + written(each.steps, style, ', ') + style.brackets[1]
    return style.countLast ? `${group}${style.times}${each.repeat}` : `${each.repeat}${style.times}${group}`
  }
  return steps.map(one).join(between)
}

it.each(['run', 'bike', 'swim'])('reads back any %s that is written as text', (sport) => {
  fc.assert(
    fc.property(sessions(sport), styles, (steps, style) => {
      const text = written(steps, style)
      expect(read(sport, text), text).toMatchObject({ ok: true, steps })
    }),
    { seed: 16, numRuns: 400 },
  )
})

const pieces = [...new Set(EXAMPLES.flatMap(({ text }) => text.split(/(?=[\s(),/])/)))]
const texts = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300 }),
  fc.array(oneOf(...pieces), { maxLength: 25, size: 'max' }).map((list) => list.join('')),
  fc
    .tuple(fc.array(oneOf(...pieces), { maxLength: 4 }), fc.nat(100))
    .map(([list, times]) => list.join('').repeat(times).slice(0, 2000)),
)

it('answers any text with a session that can be saved, or with a reason', () => {
  fc.assert(
    fc.property(oneOf(...SPORTS), texts, (sport, text) => {
      const result = read(sport, text)
      if (result.ok) ownDraftSchema.parse({ sport, steps: result.steps })
      else expect(result.message).toMatch(/\.$/)
    }),
    { seed: 16, numRuns: 800 },
  )
})
