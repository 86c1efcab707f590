// Prints a season as it is lived: npm run season -- <distance> <hours> <weeks> [5K seconds] [share done] [profile as JSON]
import { addDays, formatDay, sevenDaysFrom } from '../calendar'
import { templateOf } from '../library'
import { isHard, preparationOf, weekWarnings } from '../planning'
import { distanceSchema, isTriathlon } from '../records'
import { MONDAY, onboardedAthlete } from '.'

const [name = 'marathon', hours = '6', weeks = '20', fiveK = '1500', share = '1', more = '{}'] =
  process.argv.slice(2)
const distance = distanceSchema.parse(name)
const isKnown = Number(fiveK) > 0
const athlete = onboardedAthlete({
  profile: {
    sport: isTriathlon(distance) ? 'tri' : 'run',
    weeklyHours: Number(hours),
    ...(Number(hours) > 10 && {
      availability: { mon: 120, tue: 150, wed: 150, thu: 150, fri: 120, sat: 390, sun: 240 },
    }),
    ...(isKnown && isTriathlon(distance) && { ftpW: 220, cssSecPer100m: 110 }),
    ...JSON.parse(more),
  },
  goal: { distance, raceDate: addDays(MONDAY, Number(weeks) * 7 - 1) },
  recentResult: isKnown ? { distanceM: 5000, timeSec: Number(fiveK) } : null,
})

console.log(preparationOf(athlete.state, MONDAY).shortfall ?? 'The season reaches what the race demands.')
let due = 0
for (let count = 1; count <= Number(weeks) + 1; count++) {
  const { state, today } = athlete
  const week = state.weeks.find(({ status }) => status === 'active')
  const size = `${week?.plannedMinutes}${week?.optionalMinutes ? ` + ${week.optionalMinutes}` : ''} min`
  console.log(`\nWeek ${count}, ${week?.phase}${week?.isDeload ? ', deload' : ''}, ${size}. ${week?.reason}`)
  for (const day of sevenDaysFrom(today)) {
    const lines = athlete.sessionsOn(day).map((session) => {
      const marks = `${isHard(templateOf(session), state.profile) ? '*' : ''}${session.isOptional ? '?' : ''}`
      const km = session.distanceM ? `, ${(session.distanceM / 1000).toFixed(1)} km` : ''
      return `${marks}${session.name} (${session.durationMin}${km})`
    })
    if (lines.length > 0) console.log(`  ${formatDay(day).slice(0, 3)} ${lines.join(' + ')}`)
  }
  for (const warning of weekWarnings(state, today)) console.log(`  ! ${warning}`)
  athlete.train(7, () => Math.floor(++due * Number(share)) > Math.floor((due - 1) * Number(share)))
}
console.log('\nA star marks a hard session, and a question mark an optional one.')
