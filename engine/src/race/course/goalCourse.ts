import { isTriathlon, Refusal } from '../../records'
import type { Course, CourseLeg, Distance, Goal, OnboardedState } from '../../records'
import { DISTANCE_WORDS, runMetres, TRIATHLONS } from '../distances'
import { courseFromTrack } from './fromTrack'
import type { Track } from './fromTrack'

export function courseLegsOf(distance: Distance): CourseLeg[] {
  return isTriathlon(distance) ? ['bike', 'run'] : ['run']
}

export function courseMetres(distance: Distance, leg: CourseLeg): number {
  return leg === 'bike' && isTriathlon(distance) ? TRIATHLONS[distance].metres.bike : runMetres(distance)
}

/** The leg whose climb `courseElevationM` is. */
export function climbingLeg(distance: Distance): CourseLeg {
  return isTriathlon(distance) ? 'bike' : 'run'
}

/** The leg that a file is for. */
export function checkedLeg(distance: Distance, asked: CourseLeg | undefined): CourseLeg {
  if (isTriathlon(distance) && !asked)
    throw new Refusal('A triathlon has one course a leg. Choose bike or run.', 'invalid', 'leg')
  if (!isTriathlon(distance) && asked === 'bike')
    throw new Refusal('A running race has no bike leg.', 'invalid', 'leg')
  return asked ?? 'run'
}

export function courseFor({ goal, profile }: OnboardedState, leg: CourseLeg, track: Track): Course {
  const race = `your ${DISTANCE_WORDS[goal.distance]}${isTriathlon(goal.distance) ? `'s ${leg} leg` : ''}`
  return courseFromTrack(track, courseMetres(goal.distance, leg), race, profile.units)
}

/** Gives back the elevation gain from before the course, unless another has been typed since. */
export function withoutCourse(goal: Goal, leg: CourseLeg): Goal {
  const { [leg]: course, ...courses } = goal.courses
  if (!course) return goal
  const isItsClimb = course.climbBeforeM !== undefined && course.climbM === goal.courseElevationM
  return { ...goal, courses, ...(isItsClimb && { courseElevationM: course.climbBeforeM }) }
}

export function withCourse(goal: Goal, leg: CourseLeg, course: Course): Goal {
  const { courses, courseElevationM: climbBeforeM } = withoutCourse(goal, leg)
  return leg === climbingLeg(goal.distance)
    ? {
        ...goal,
        courseElevationM: course.climbM,
        courses: { ...courses, [leg]: { ...course, climbBeforeM } },
      }
    : { ...goal, courses: { ...courses, [leg]: course } }
}
