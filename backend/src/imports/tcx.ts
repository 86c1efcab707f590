import { Refusal } from '@coach/engine/records'
import { Odometer } from './odometer'
import { firstSportNamed } from './sports'
import { COURSE, heartRate, Mean, measured, summarise, WORKOUT } from './summary'
import type { Recording } from './summary'
import { xmlNumber, xmlTime } from './xml'
import type { XmlReader } from './xml'

const newActivity = (sport: string) => ({
  /** The schema knows only Running, Biking and Other, so notes and a plan's name may say more. */
  titles: [sport],
  id: '',
  laps: { start: '', seconds: 0, metres: 0, hr: new Mean() },
  points: { firstTime: '', lastTime: '', metres: '', hr: new Mean(), odometer: new Odometer() },
})

/** Some apps write a lap's distance in another unit, or a point's as the way since the point before. */
const unlessFarShort = (stated: number, tracked: number): number => (stated < tracked / 10 ? tracked : stated)

/** The laps' totals, and the track's points for any that the app left at zero. */
function recordingOf({ titles, id, laps, points }: ReturnType<typeof newActivity>): Recording {
  const first = xmlTime(points.firstTime)
  return {
    sport: firstSportNamed(...titles),
    startMs: xmlTime(laps.start) ?? first ?? xmlTime(id),
    durationSec: measured(laps.seconds) ?? ((xmlTime(points.lastTime) ?? NaN) - (first ?? NaN)) / 1000,
    distanceM: [laps.metres, xmlNumber(points.metres) ?? 0, points.odometer.metres].reduce(unlessFarShort),
    avgHr: laps.hr.value ?? points.hr.value,
  }
}

/** Each Activity element is an activity, also inside a multisport session, whose transitions are left out. */
export function tcxReader(): XmlReader {
  const recordings: Recording[] = []
  let activity: ReturnType<typeof newActivity> | undefined
  let refusal = 'This TCX file holds no recorded activity.'
  let lapSeconds = 0
  let latitude = ''

  function closeInPoint({ points }: NonNullable<typeof activity>, name: string, text: string): void {
    if (name === 'Time') {
      points.lastTime = text || points.lastTime
      points.firstTime ||= text
    } else if (name === 'DistanceMeters' && Number(text) !== 0) points.metres = text
  }

  function closeInLap({ laps }: NonNullable<typeof activity>, name: string, text: string): void {
    if (name === 'TotalTimeSeconds') laps.seconds += lapSeconds = measured(xmlNumber(text)) ?? 0
    else if (name === 'DistanceMeters') laps.metres += measured(xmlNumber(text)) ?? 0
  }

  return {
    open(name, attributes) {
      if (name === 'Activity') activity = newActivity(attributes.Sport ?? '')
      else if (name === 'Lap' && activity) activity.laps.start ||= attributes.StartTime ?? ''
      else if (name === 'Course') refusal = COURSE
      else if (name === 'Workout') refusal = WORKOUT
    },
    close(name, text, parents) {
      if (!activity) return
      const parent = parents[parents.length - 1]
      if (parent === 'Trackpoint') closeInPoint(activity, name, text)
      else if (parent === 'Position') {
        if (name === 'LatitudeDegrees') latitude = text
        else if (!activity.laps.metres) activity.points.odometer.moveTo(xmlNumber(latitude), xmlNumber(text))
      } else if (parent === 'HeartRateBpm') activity.points.hr.add(heartRate(xmlNumber(text)))
      else if (parent === 'Lap') closeInLap(activity, name, text)
      else if (parent === 'AverageHeartRateBpm') activity.laps.hr.add(heartRate(xmlNumber(text)), lapSeconds)
      else if (name === 'Id' && parent === 'Activity') activity.id = text
      else if ((name === 'Notes' && parent === 'Activity') || (name === 'Name' && parent === 'Plan'))
        activity.titles.push(text)
      else if (name === 'Activity') {
        recordings.push(recordingOf(activity))
        activity = undefined
      }
    },
    finish() {
      if (recordings.length === 0) throw new Refusal(refusal)
      return summarise(recordings)
    },
  }
}
