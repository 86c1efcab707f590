import { describe, expect, it } from 'vitest'
import { athleteWith, day, orders, recording } from './testing'

const importEach = (athlete, recordings) =>
  recordings.forEach((each) => athlete.write('activitiesImported', { activities: [each] }))
const minutesOf = ({ state }) => state.activities.map(({ durationSec }) => durationSec / 60)

describe('two recordings', () => {
  it.each([
    ['the same id', recording(0, '17:00', 20, { externalId: '0 06:00 40' }), [40]],
    ['a second watch', recording(0, '06:01', 41, { distanceM: 8600 }), [40]],
    ['a watch that was started late', recording(0, '06:15', 24), [40]],
    ['a watch that was started earlier', recording(0, '05:45', 55, { distanceM: 11_000 }), [55]],
    ['a platform that counts the pauses', recording(0, '06:00', 58, { distanceM: 8040 }), [40]],
    ['a platform that leaves out the pauses', recording(0, '06:00', 35, { distanceM: 8040 }), [35]],
    ['a format with no word for the sport', recording(0, '06:00', 41, { sport: 'other' }), [40]],
    ['the same run again in the evening', recording(0, '17:00', 40, { distanceM: 8000 }), [40, 40]],
    ['a run straight after it, by a clock that is a little slow', recording(0, '06:38', 40), [40, 40]],
    ['another sport', recording(0, '06:01', 40, { sport: 'bike' }), [40, 40]],
  ])('%s', (_, second, expected) => {
    const { athlete } = athleteWith([])
    importEach(athlete, [recording(0, '06:00', 40, { distanceM: 8000 }), second])
    expect([minutesOf(athlete), athlete.state.analyses.length]).toEqual([expected, expected.length])
  })

  it("make one ride in either order, with the trainer's distance and the head unit's heart rate", () => {
    const trainer = recording(0, '07:00', 60, { sport: 'bike', distanceM: 32_000 })
    const headUnit = recording(0, '07:08', 51, { sport: 'bike', avgHr: 140 })
    for (const order of orders([trainer, headUnit])) {
      const { athlete } = athleteWith([])
      importEach(athlete, [...order, ...order])
      expect(athlete.state.activities).toMatchObject([{ durationSec: 3600, distanceM: 32_000, avgHr: 140 }])
    }
  })

  it('count once where one device saved the workout whole and another in parts', () => {
    for (const order of orders([
      recording(0, '07:00', 90),
      recording(0, '07:00', 40),
      recording(0, '07:42', 48),
    ])) {
      const { athlete } = athleteWith([])
      importEach(athlete, order)
      expect(minutesOf(athlete)).toBeOneOf([[90], [40, 48]])
    }
  })

  it('learn the sport from the one that names it', () => {
    const { athlete, ids } = athleteWith([['run-easy-1', 0, 45]])
    importEach(athlete, [
      recording(0, '06:00', 44, { sport: 'other', isSportUnknown: true }),
      recording(0, '06:00', 45),
    ])
    expect(athlete.state.activities).toMatchObject([{ sport: 'run', matchedSessionId: ids[0] }])
    expect(athlete.state.activities[0].isSportUnknown).toBeUndefined()
  })

  it("never undo the athlete's correction", () => {
    const { athlete } = athleteWith([])
    importEach(athlete, [recording(0, '06:00', 40)])
    athlete.write('activityCorrected', { activityId: athlete.state.activities[0].id, sport: 'bike' })
    importEach(athlete, [recording(0, '06:00', 40), recording(0, '05:58', 46)])
    expect(athlete.state.activities).toMatchObject([{ sport: 'bike', durationSec: 2400 }])
  })
})

describe('a typed entry and its recording', () => {
  const madeOn = (offset, time = '12:00') => ({ day: day(offset), at: `${day(offset)}T${time}:00.000Z` })
  function markedDone(templateId, durationMin, made = madeOn(2)) {
    const { athlete, ids, doneWith } = athleteWith([[templateId, 2, durationMin]])
    const id = athlete.write('sessionDone', { sessionId: ids[0], durationMin, rpe: 4 }, made)
    return { athlete, id, done: () => doneWith(ids[0]) }
  }

  it("take the watch's figures and keep the effort", () => {
    const { athlete, id, done } = markedDone('run-easy-1', 45)
    importEach(athlete, [recording(2, '05:00', 48, { distanceM: 7500, detail: { avgPowerW: 250 } })])
    expect(athlete.state.activities).toMatchObject([
      { id, source: 'import', rpe: 4, detail: { avgPowerW: 250 } },
    ])
    expect([done(), athlete.state.analyses]).toMatchObject([
      [48],
      [{ text: expect.stringContaining('7.5 km') }],
    ])
  })

  it.each([
    ["last evening's run, marked the next morning", madeOn(3, '07:00'), recording(2, '19:00', 44), 1],
    ['a run of another length', madeOn(2), recording(2, '05:00', 20), 2],
    ['a run that began long after the tap', madeOn(2, '08:00'), recording(2, '18:00', 45), 2],
    ['the same easy run the day before', madeOn(2), recording(1, '18:00', 45), 2],
  ])('%s', (_, made, run, count) => {
    const { athlete } = markedDone('run-easy-1', 45, made)
    importEach(athlete, [run])
    expect(athlete.state.activities).toHaveLength(count)
  })

  it('count once for a long run that was done and marked a day late', () => {
    const { athlete, done } = markedDone('run-long-1', 100, madeOn(3))
    importEach(athlete, [recording(3, '07:00', 103)])
    expect([done(), athlete.state.activities]).toMatchObject([[103], [{ date: day(3) }]])
  })

  it('count once when the recording comes in parts', () => {
    for (const order of orders([recording(2, '07:00', 45), recording(2, '07:50', 55)])) {
      const { athlete, done } = markedDone('run-long-1', 100)
      importEach(athlete, order)
      expect([minutesOf(athlete), done()]).toEqual([
        [45, 55],
        [45, 55],
      ])
    }
  })

  it('count once for a logged workout, which stays unplanned', () => {
    const { athlete } = athleteWith([['run-easy-1', 5, 45]])
    athlete.write('activityLogged', { sport: 'run', date: day(5), durationMin: 45, rpe: 3 })
    importEach(athlete, [recording(5, '19:00', 47)])
    expect(athlete.state.activities).toMatchObject([{ durationSec: 47 * 60, rpe: 3, matchedSessionId: null }])
  })

  function raced(options, figures, recordings) {
    const { athlete } = athleteWith([], options)
    const sessionId = athlete.state.sessions.find(({ isRace }) => isRace).id
    athlete.write('sessionDone', { sessionId, rpe: 9, ...figures })
    importEach(athlete, recordings)
    return athlete.state.activities.map(({ sport, matchedSessionId }) => [sport, matchedSessionId !== null])
  }

  it('do not take a warm-up for the race', () => {
    const recordings = [
      recording(5, '08:20', 25, { distanceM: 3900 }),
      recording(5, '09:00', 23.5, { distanceM: 5020 }),
    ]
    expect(raced({ goal: { distance: '5k', raceDate: day(5) } }, { durationMin: 24 }, recordings)).toEqual([
      ['run', false],
      ['run', true],
    ])
  })

  it('count a triathlon once when its legs arrive', () => {
    const options = { profile: { sport: 'tri' }, goal: { distance: 'olympic', raceDate: day(5) } }
    const legs = [
      recording(5, '04:00', 35, { sport: 'swim' }),
      recording(5, '04:38', 80, { sport: 'bike' }),
      recording(5, '06:00', 50),
    ]
    expect(raced(options, { durationMin: 170 }, legs)).toEqual([
      ['swim', false],
      ['bike', false],
      ['run', true],
    ])
  })
})
