import { findTemplate, TEMPLATES, MIDDLING_PACES } from '@coach/engine/library'
import { describe as describeSession, newSession } from '@coach/engine/planning'
import { onboardedAthlete } from '@coach/engine/testing'
import { SaxesParser } from 'saxes'
import { expect, test } from 'vitest'
import { trainerFile } from './trainer'

const stateOf = (profile) =>
  onboardedAthlete({ profile: { sport: 'tri', ...profile }, goal: { distance: 'olympic' } }).state
const state = stateOf({ ftpW: 250 })
const sessionOf = (template) =>
  newSession('athlete-1', describeSession(template, template.durationMin, MIDDLING_PACES), {
    id: 'a',
    date: '2027-01-05',
    why: '',
  })

/** Read by a strict XML parser, which throws on anything malformed. */
function read(session, athlete = state) {
  const [blocks, texts] = [[], {}]
  const parser = new SaxesParser()
  let open
  parser.on('opentag', ({ name, attributes }) => {
    open = name
    if (name === 'textevent') blocks.at(-1).message = attributes.message
    else if (/^[A-Z]/.test(name))
      blocks.push({
        block: name,
        ...Object.fromEntries(Object.entries(attributes).map(([key, value]) => [key, Number(value)])),
      })
  })
  parser.on('text', (text) => (texts[open] ??= text))
  parser.write(trainerFile(athlete, session)).close()
  return { blocks, ...texts }
}
const blocksOf = (id, athlete) => read(sessionOf(findTemplate(id)), athlete).blocks

test.each([250, null])('every ride lasts its minutes, at a believable power, with an FTP of %s', (ftpW) => {
  const athlete = stateOf({ ftpW })
  for (const template of TEMPLATES.filter(({ sport }) => sport === 'bike')) {
    const blocks = blocksOf(template.id, athlete)
    const seconds = blocks.reduce(
      (sum, each) => sum + (each.Duration ?? each.Repeat * (each.OnDuration + each.OffDuration)),
      0,
    )
    expect(Math.abs(seconds / 60 - template.durationMin), template.id).toBeLessThan(0.6)
    const powers = blocks.flatMap((each) => Object.entries(each).filter(([key]) => /Power/.test(key)))
    expect(
      powers.filter(([, power]) => !(power >= 0.4 && power <= 1.6)),
      template.id,
    ).toEqual([])
  }
})

test('a set is one block, between a rising warm-up and a falling cool-down', () => {
  expect(blocksOf('bike-sweet-spot-5')).toEqual([
    {
      block: 'Warmup',
      Duration: 600,
      PowerLow: 0.56,
      PowerHigh: 0.748,
      message: 'Easy riding, building gently, 10 min',
    },
    {
      block: 'IntervalsT',
      Repeat: 3,
      OnDuration: 1200,
      OffDuration: 300,
      OnPower: 0.904,
      OffPower: 0.474,
      message: '3 × Sweet spot, 20 min',
    },
    { block: 'Cooldown', Duration: 300, PowerLow: 0.548, PowerHigh: 0.4, message: 'Easy spin, 5 min' },
  ])
  expect(blocksOf('bike-low-cadence-1')[1].Cadence).toBe(65)
})

test('the trainer lets go for sprints, tests and runs, and sets the steps of a ramp test', () => {
  const free = (id) => blocksOf(id).flatMap(({ block, Duration }) => (block === 'FreeRide' ? Duration : []))
  expect([free('bike-sprints-1'), free('bike-test-1'), free('bike-repeat-brick-1')]).toEqual([
    [15, 15, 15, 15],
    [180, 1200],
    [180, 180],
  ])
  const ramp = blocksOf('bike-test-2').filter(({ Duration }) => Duration === 60)
  expect([ramp.length, ramp[0].Power, ramp[1].Power, ramp.at(-1).Power]).toEqual([18, 0.5, 0.56, 1.52])
})

test('an athlete’s text stays text, and typed watts stay those watts', () => {
  const name = '<b>"Tom" & Jerry</b>'
  const steps = [
    {
      kind: 'work',
      zone: 3,
      label: `${name}\u0000`,
      sec: 600,
      target: { type: 'power', low: 195, high: 205 },
    },
  ]
  const file = read({ ...sessionOf(findTemplate('bike-tempo-1')), name, steps })
  expect([file.name, file.blocks]).toEqual([
    name,
    [{ block: 'SteadyState', Duration: 600, Power: 0.8, message: `${name} , 10 min` }],
  ])
})
