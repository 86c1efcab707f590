import type { ChatMessage, Distance } from '@coach/engine/records'
import { isTriathlon } from '@coach/engine/records'
import { onboardedAthlete, TestAthlete } from '@coach/engine/testing'
import { exchange } from '..'

/** Sends each message through the write path, and gives the coach's last answer. */
export function say(athlete: TestAthlete, ...texts: string[]): ChatMessage {
  for (const text of texts) {
    const id = `message-${athlete.state.messages.length}-${athlete.clock.now}`
    athlete.write('messagesPosted', { messages: exchange(athlete.state, text, athlete.clock, id) })
  }
  return athlete.state.messages.at(-1) as ChatMessage
}

const racers = new Map<Distance, TestAthlete>()

/** A 25:00 5K runner with this race and target. Planning is done once a distance. */
export function racer(distance: Distance, targetTimeSec: number | null): TestAthlete {
  const planned =
    racers.get(distance) ??
    onboardedAthlete({ profile: { sport: isTriathlon(distance) ? 'tri' : 'run' }, goal: { distance } })
  racers.set(distance, planned)
  const athlete = new TestAthlete(planned.today)
  athlete.state = { ...planned.state, stamps: {}, goal: { ...planned.state.goal, targetTimeSec } }
  return athlete
}
