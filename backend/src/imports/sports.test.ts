import { describe, expect, it } from 'vitest'
import { sportNamed } from './sports'
import { fit, FIT_SPORTS, gpx, gpxSegment, tcx, tcxActivity } from './testing/files'
import { read, RUN } from './testing/totals'

const LATER = '2027-01-04T07:00:00.000Z'

describe('sports and legs', () => {
  it('reads a triathlon as three activities without its transitions', async () => {
    const { swim, transition, bike, run } = FIT_SPORTS
    const legs = [swim, transition, bike, transition, run].map((sport, hour) => ({
      sport,
      start: `2027-01-03T0${hour}:00:00Z`,
    }))
    expect((await read(fit(legs))).summaries.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run'])
    const transitionLap =
      '<Transition StartTime="2027-01-04T06:40:00Z"><TotalTimeSeconds>90</TotalTimeSeconds></Transition>'
    const multi = `<MultiSportSession><FirstSport>${tcxActivity('Biking')}</FirstSport><NextSport>${transitionLap}${tcxActivity('Running', { start: LATER })}</NextSport></MultiSportSession>`
    expect((await read(tcx(multi))).summaries).toEqual([
      { ...RUN, sport: 'bike' },
      { ...RUN, start: LATER },
    ])
  })

  it.each([
    [{ sport: FIT_SPORTS.walk }, 'other'],
    [{ sport: FIT_SPORTS.training, subSport: 20 }, 'strength'],
    [{ sport: FIT_SPORTS.training, subSport: 43 }, 'mobility'],
    [{ sport: FIT_SPORTS.gym, subSport: 1 }, 'run'],
    [{ sport: FIT_SPORTS.bike, subSport: 28 }, 'other'],
    [{ sport: FIT_SPORTS.generic, subSport: 3 }, 'run'],
    [{ sport: FIT_SPORTS.generic, subSport: 7 }, 'bike'],
    [{ sport: FIT_SPORTS.generic, subSport: 46 }, 'bike'],
    [{ sport: FIT_SPORTS.generic, subSport: 18 }, 'swim'],
    [{ sport: FIT_SPORTS.gym, subSport: 15 }, 'other'],
    [{ sport: 200 }, 'other'],
  ])('reads FIT sport %j as %s', async (leg, sport) => {
    expect((await read(fit([leg]))).summaries).toEqual([{ ...RUN, sport }])
  })

  it.each([
    ['VirtualRide', 'bike'],
    ['trail_running', 'run'],
    ['OPEN_WATER_SWIMMING', 'swim'],
    ['WeightTraining', 'strength'],
    ['EBikeRide', 'other'],
    ['Ride to parkrun', undefined],
    ['Lauf am Morgen', 'run'],
    ['Ochtendrit', 'bike'],
    ['Carrera por la mañana', 'run'],
    ['Natação matinal', 'swim'],
    ['Löpning på kvällen', 'run'],
    ['Poranne pływanie', 'swim'],
    ['Утренний забег', 'run'],
    ['朝のランニング', 'run'],
    ['晨间骑行', 'bike'],
    ['아침 달리기', 'run'],
    ['Randonnée le matin', 'other'],
    ['フランス', undefined],
    ['Skilanglauf', undefined],
    ['10K course', undefined],
    ['Course à pied', 'run'],
    ['Brunch', undefined],
  ])('takes "%s" for %s', (name, sport) => {
    expect(sportNamed(name)).toBe(sport)
  })

  it('trusts a stated type over a title, and never guesses a run', async () => {
    expect((await read(gpx('<name>Ski run</name><type>10</type>'))).summaries[0].sport).toBe('other')
    expect((await read(gpx('<name>Untitled</name>'))).summaries[0].sport).toBe('other')
    expect((await read(gpx(''), 'Evening_Ride.gpx')).summaries[0].sport).toBe('bike')
  })

  it('says that the sport is unknown only where the file does not tell', async () => {
    const files = [
      gpx(''),
      fit([{ sport: FIT_SPORTS.generic }]),
      tcx(tcxActivity('Other')),
      gpx('<type>walking</type>'),
    ]
    const readings = await Promise.all(files.map((file) => read(file)))
    expect(readings.map(({ summaries }) => summaries[0].isSportUnknown)).toEqual([
      true,
      true,
      true,
      undefined,
    ])
  })

  it.each([
    [
      'lengths of 25 m with rests',
      [
        [400, 400],
        [30, 0],
        [70, 100],
      ],
      'swim',
    ],
    ['lengths of 25 yards without a rest', [[1200, 914.4]], 'swim'],
    [
      'a walk on a treadmill',
      [
        [700, 1000],
        [300, 431],
      ],
      'other',
    ],
    [
      'rowing with rests',
      [
        [120, 500],
        [60, 0],
        [120, 500],
      ],
      'other',
    ],
  ])('reads an indoor TCX of sport Other with %s', async (_, laps, sport) => {
    const file = tcx(tcxActivity('Other', { parts: laps.map(([seconds, metres]) => ({ seconds, metres })) }))
    expect((await read(file.replace(/<Position>.*?<\/Position>/g, ''))).summaries[0].sport).toBe(sport)
  })

  it('leaves out the pause between two GPX segments', async () => {
    const { summaries } = await read(gpx(undefined, gpxSegment() + gpxSegment({ start: LATER })))
    expect(summaries).toEqual([{ ...RUN, durationSec: 3600, distanceM: 12_000 }])
  })

  it('reads zeros as not measured', async () => {
    expect((await read(fit([{ metres: 0, hr: 0 }]))).summaries).toEqual([
      { ...RUN, distanceM: null, avgHr: null },
    ])
  })
})
