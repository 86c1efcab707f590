// Prints the season of an athlete who does every session: npm run season -- <distance> <hours> <weeks> [5K seconds] [mode]
import { addDays, formatDay, sevenDaysFrom } from '../calendar'
import { isHard, weekWarnings } from '../planning'
import { findTemplate } from '../library'
import { distanceSchema, isTriathlon } from '../records'
import type { PlanMode } from '../records'
import { EVERY_DAY, MONDAY, onboardedAthlete } from '.'

const [name = 'marathon', hours = '6', weeks = '20', fiveK = '1500', mode = 'pyramidal'] =
  process.argv.slice(2)
const distance = distanceSchema.parse(name)
const isKnown = Number(fiveK) > 0
const athlete = onboardedAthlete({
  profile: {
    sport: isTriathlon(distance) ? 'tri' : 'run',
    weeklyHours: Number(hours),
    planMode: mode as PlanMode,
    availability:
      Number(hours) > 12
        ? { mon: 120, tue: 150, wed: 150, thu: 150, fri: 120, sat: 390, sun: 240 }
        : EVERY_DAY,
    ...(isKnown && isTriathlon(distance) && { ftpW: 220, cssSecPer100m: 110 }),
  },
  goal: { distance, raceDate: addDays(MONDAY, Number(weeks) * 7 - 1) },
  recentResult: isKnown ? { distanceM: 5000, timeSec: Number(fiveK) } : null,
})

const met = new Set<string>()
for (let count = 1; count <= Number(weeks) + 1; count++) {
  const { state, today } = athlete
  const week = state.weeks.find(({ status }) => status === 'active')
  console.log(
    `\nWeek ${count}, ${week?.phase}${week?.isDeload ? ', deload' : ''}, ${week?.plannedMinutes} min. ${week?.reason}`,
  )
  for (const day of sevenDaysFrom(today)) {
    const lines = athlete.sessionsOn(day).map(({ name, durationMin, templateId }) => {
      met.add(templateId)
      return `${isHard(findTemplate(templateId), state.profile) ? '*' : ''}${name} (${durationMin})`
    })
    if (lines.length > 0) console.log(`  ${formatDay(day).slice(0, 3)} ${lines.join(' + ')}`)
  }
  for (const warning of weekWarnings(state, today)) console.log(`  ! ${warning}`)
  athlete.train(7)
}
console.log(`\n${met.size} different sessions. A star marks a hard one.`)
