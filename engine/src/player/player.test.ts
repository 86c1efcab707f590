import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { TEMPLATES } from '../library'
import { ownTemplate } from '../own'
import { onboardedAthlete } from '../testing'
import { templateSteps } from '../workout'
import { commanded, cueAt, minutesPlayed, placeOf, positionAt, started, stationsOf } from '.'

const { state } = onboardedAthlete()
const stationsFor = (text, sport = 'run') =>
  stationsOf(templateSteps(state, ownTemplate(state, { sport, text }, { id: 'own-1', createdAt: '' })))
const TIMED = stationsFor('10 min wu, 3 x 2 min @ threshold, 1 min jog, 5 min cd')
const TRACK = stationsFor('10 min wu, 2 x (3 x 400) @ 5k pace off 60s, 3 min between sets')
const min = (minutes) => minutes * 60_000

describe('playback', () => {
  it('goes by the clock, and stops counting at the end', () => {
    expect(positionAt(TIMED, started(0), min(13.5))).toEqual({
      at: 3,
      stepMs: min(0.5),
      totalMs: min(13.5),
      isOver: false,
    })
    const end = positionAt(TIMED, started(0), min(300))
    expect([end.isOver, minutesPlayed(end)]).toEqual([true, 24])
  })

  it('waits at a distance until a tap', () => {
    expect(positionAt(TRACK, started(0), min(12))).toMatchObject({ at: 1, stepMs: min(2) })
    expect(positionAt(TRACK, commanded(TRACK, started(0), 'next', min(12)), min(14))).toEqual({
      at: 3,
      stepMs: min(1),
      totalMs: min(14),
      isOver: false,
    })
  })

  it('leaves a pause out of the time, and stays paused through a skip', () => {
    const paused = commanded(TIMED, started(0), 'pause', min(4))
    const resumed = commanded(TIMED, commanded(TIMED, paused, 'next', min(30)), 'resume', min(60))
    expect(positionAt(TIMED, resumed, min(61))).toMatchObject({ at: 1, stepMs: min(1), totalMs: min(5) })
  })

  it('goes back to the start of the step, and on a second tap to the step before', () => {
    const once = commanded(TIMED, started(0), 'back', min(11))
    expect(once).toMatchObject({ at: 1, stepMs: 0, totalMs: min(11) })
    expect(commanded(TIMED, once, 'back', min(11) + 900).at).toBe(0)
  })

  it('is not thrown back by a clock that is set back', () => {
    expect(positionAt(TIMED, started(min(60)), 0)).toMatchObject({ at: 0, stepMs: 0, totalMs: 0 })
  })

  it('is the same however often it is paused and resumed on the spot', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(min(2)), { maxLength: 11 }), (gaps) => {
        let [playback, now] = [started(0), 0]
        for (const gap of gaps)
          playback = commanded(TIMED, commanded(TIMED, playback, 'pause', (now += gap)), 'resume', now)
        expect(positionAt(TIMED, playback, now)).toEqual(positionAt(TIMED, started(0), now))
      }),
      { seed: 16 },
    )
  })
})

describe('cues', () => {
  const said = (stations, ms) => cueAt(stations, positionAt(stations, started(0), ms), 'run', state.profile)

  it('say the step and its range, what comes next, and what is left of a step joined late', () => {
    expect(said(TIMED, min(10))).toMatchObject({
      words: '1 of 3. Threshold. 2 minutes. 5 oh 9 to 5 31 per kilometre.',
      buzz: 'work',
    })
    expect(said(TIMED, min(12) - 10_000)).toMatchObject({ words: '10 seconds, then Jog.', buzz: null })
    expect(said(TIMED, min(16.5)).words).toMatch(/^Last one\. .* 90 seconds left\./)
    expect(said(TIMED, min(24)).buzz).toBe('finish')
  })

  it('stop once the player has been forgotten', () => {
    expect([said(TIMED, min(90)), said(TRACK, min(90))]).toEqual([null, null])
  })

  it('name the set and the repetition', () => {
    expect([0, 3, 8].map((at) => placeOf(TRACK[at], 'run'))).toEqual([
      'Warm-up',
      'Set 1 of 2 · Rep 2 of 3',
      'Set 2 of 2 · Rep 1 of 3',
    ])
  })

  it('leave no sign unspoken in any library session', () => {
    for (const template of TEMPLATES) {
      const stations = stationsOf(templateSteps(state, template)).map((station) => ({
        ...station,
        label: 'Step',
      }))
      const words = stations.map(
        (_, at) => cueAt(stations, { at, stepMs: 0 }, template.sport, state.profile).words,
      )
      expect(words.join(' '), template.id).not.toMatch(/[:/–(]|undefined|\d (m|s|W|min)\b/)
    }
  })
})
