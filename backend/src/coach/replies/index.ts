import { isTriathlon } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { Role } from '../goal/judged'
import type { Subject } from '../plan/questions'
import type { Intent } from '../understand'
import { ailmentReply, recoveredReply, redFlagReply, symptomReply } from './health'
import { forecastReply, SUGGEST_CHIP } from './outlook'
import { planChangeReply } from './planChanges'
import { countdownReply, courseReply, fuellingReply, pacingReply, resultReply } from './race'
import { sentences } from './reply'
import type { Reply, Scene } from './reply'
import { targetReply } from './target'
import { deloadReply, nextTestReply, readinessReply, recentReply, sessionReply, weekReply } from './training'
import { pacesReply, swimPaceReply } from './zones'

const STARTERS = [SUGGEST_CHIP, 'What is today’s session?', 'How does my week look?']
const ABILITIES = `I can:
• change your goal time, or say if one is realistic
• record a race result
• explain a session, your week or your readiness
• advise on race pacing and fuelling
• move, shorten or ease a session
• plan days off and travel, or pause for sickness`

const ANSWERS: Record<Subject, (scene: Scene, isNextWeek: boolean) => Reply> = {
  fuelling: fuellingReply,
  trainingFuel: () => ({
    text: 'Under 75 minutes you need only water, if you are thirsty. Before anything longer, eat a familiar meal rich in carbohydrate, and take 30–60 g an hour on the way. Long sessions are the place to rehearse race day.',
    chips: ['How should I fuel the race?'],
  }),
  missed: () => ({
    text: 'Let it go. Missed work is never made up, since cramming it in costs more than it gives. Carry on with the next session, and next week starts from what you really did.',
    chips: ['What is today’s session?'],
  }),
  backOn: () => ({ text: 'On the Week tab, open that day’s options and tap Undo. Its sessions come back.' }),
  addSession: () => ({
    text: 'Pick it in the Library tab, fit it to your minutes and add it to a day. You get a warning if it overloads the week.',
  }),
  editRace: () => ({
    text: 'The Race tab has that: edit the race’s name, date and climb there, or set a new goal for another distance or the off-season.',
  }),
  tuneUp: () => ({
    text: 'Your plan is built around one race, so treat another as that week’s hard session: tell me to take its day off, and to make the day before easier. After a running race, tell me the distance and your time. The result updates your forecast, and your runs stay easy while you recover.',
    chips: ['How does my week look?'],
  }),
  nextTest: nextTestReply,
  swimPace: swimPaceReply,
  deload: deloadReply,
  body: symptomReply,
  leave: () => ({ text: 'All right. Your plan stays as it is.' }),
  course: courseReply,
  readiness: readinessReply,
  consistency: recentReply,
  forecast: forecastReply,
  pacing: pacingReply,
  countdown: countdownReply,
  recent: recentReply,
  week: (scene, isNextWeek) => weekReply(isNextWeek, scene),
  paces: pacesReply,
  thresholds: pacesReply,
  brick: () => ({
    text: 'A brick is a ride with a run straight after it, so that your legs learn the change before race day. A triathlon plan has them from the build on, and the two halves move together.',
  }),
  openWater: () => ({
    text: 'Never swim in open water alone: use a supervised venue, a bright cap and a tow float. Wade in slowly, and if your breathing runs away, roll onto your back until it settles. A wetsuit adds warmth and lift, and the organiser’s guide says whether your race allows or requires one.',
  }),
  hours: ({ state }) => ({
    text: `Your plan is built on ${state.profile.weeklyHours} hours a week. Change that, or your available days, in Settings, and the open sessions follow.`,
    chips: ['How does my week look?'],
  }),
  tired: () => ({
    text: 'Then go easy: one light day costs you nothing. Check in as Tired or Exhausted on the Today tab and the day adjusts, or choose below. See a doctor if it lasts two weeks.',
    chips: ['Make today easier', 'Take today off'],
    topic: 'plan',
  }),
  help: () => ({ text: ABILITIES, chips: STARTERS }),
  greeting: () => ({ text: 'Hello. What can I do for you?', chips: STARTERS }),
  thanks: ({ situation: { offer, topic, discussedSec } }) => ({
    text: offer ? 'The card above waits for your Apply or Dismiss.' : 'I’m here when you need me.',
    topic,
    discussedSec,
  }),
}

const REMARKS: Partial<Record<Role, string>> = {
  others: 'Good luck to them. Your race is your own.',
  leg: 'I set the time for the whole race, and Race plan has every split.',
  otherRace:
    'That is another distance than your goal race. To train for it, set a new goal from the Race tab.',
  training: 'Noted. To record a session, open it and tap Mark done.',
  timeOfDay: 'Your plan goes by days, so the hour is up to you.',
}

function notedReply(role: Role, { state: { goal } }: Scene): Reply {
  const stays = goal.targetTimeSec
    ? `Your target stays at ${formatTime(goal.targetTimeSec)}.`
    : 'I have set no target from that.'
  const pinning =
    role === 'leg' &&
    isTriathlon(goal.distance) &&
    'To fix one leg’s time, open your target on the Race tab and pin that leg.'
  return {
    text: sentences(REMARKS[role] ?? 'Noted.', pinning, role !== 'training' && stays),
    chips: [SUGGEST_CHIP],
  }
}

export function replyFor(intent: Intent, scene: Scene): Reply {
  switch (intent.kind) {
    case 'redFlag':
      return redFlagReply(intent.flags, intent.ailment, scene)
    case 'ailment':
      return ailmentReply(intent.ailment, intent.symptoms, scene)
    case 'recovered':
      return recoveredReply(scene)
    case 'result':
    case 'resultDistance':
      return resultReply(intent, scene)
    case 'session':
      return sessionReply(intent.hint, scene)
    case 'dayOff':
    case 'travel':
    case 'move':
    case 'resize':
    case 'easier':
    case 'skip':
      return planChangeReply(intent, scene)
    case 'question':
      return ANSWERS[intent.subject](scene, intent.isNextWeek)
    case 'noted':
      return notedReply(intent.role, scene)
    case 'unknown':
      return { text: `I didn’t understand that. ${ABILITIES}`, chips: STARTERS }
    default:
      return targetReply(intent, scene)
  }
}
