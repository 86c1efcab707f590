import { addDays, formatDay, WEEKDAY_NAMES, weekdayOf } from '@coach/engine/calendar'
import { durationOf } from '@coach/engine/planning'
import { SPORTS } from '@coach/engine/records'
import type { ChatMessage, Clock, Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { formatDistance, formatMinutes, formatSwimDistance } from '@coach/engine/units'
import type { Message } from './language'
import type { Situation } from './situation'

export interface Reply extends Partial<ChatMessage> {
  text: string
  /** An open card that the athlete has just called off. */
  withdrawn?: ChatMessage
}

export interface Scene extends Clock {
  state: OnboardedState
  situation: Situation
  message: Message
  /** The message's normalised words. */
  text: string
  /** What the topic is of, where the message does not say. */
  of?: string
}

/** Null where the message lacks what the topic needs, so that the next nearest gets its turn. */
export type Answer = (scene: Scene) => Reply | string | null

export const asReply = (said: Reply | string): Reply => (typeof said === 'string' ? { text: said } : said)

type Part = string | null | undefined | false | 0
export const joined = (link: string, ...parts: Part[]): string => parts.filter(Boolean).join(link)
export const sentences = (...parts: Part[]): string => joined(' ', ...parts)
export const paragraphs = (...parts: Part[]): string => joined('\n\n', ...parts)
export const listed = (items: string[]): string => new Intl.ListFormat('en-GB').format(items)

/** Asks for a missing detail. A short answer is then read as a part of the message that raised the question. */
export function askFor(text: string, ...chips: string[]): Reply {
  return { text, chips, topic: 'planQuestion', isUnsure: true }
}

/** "today", "on Friday" or "on Mon 18 Jan". */
export function dayName(day: Day, today: Day): string {
  const near = ['yesterday', 'today', 'tomorrow'].find((_, place) => day === addDays(today, place - 1))
  const isThisWeek = day > today && day < addDays(today, 7)
  return near ?? `on ${isThisWeek ? WEEKDAY_NAMES[weekdayOf(day)] : formatDay(day)}`
}

/** "Tempo run (50 min) on Friday and Core strength (20 min) on Friday" */
export function dated(sessions: PlannedSession[], today: Day): string {
  return listed(sessions.map((s) => `${s.name} (${formatMinutes(s.durationMin)}) ${dayName(s.date, today)}`))
}

export type Work = { sport: string; durationMin: number; distanceM?: number | null }

/** "1 h 15 min, 12 km" */
export function sizeOf({ sport, durationMin, distanceM }: Work, { profile }: OnboardedState): string {
  if (!distanceM) return formatMinutes(durationMin)
  const { pool, units } = profile
  return `${formatMinutes(durationMin)}, ${sport === 'swim' ? formatSwimDistance(distanceM, pool) : formatDistance(distanceM, units)}`
}

/** "4 × run, 4 h, 38 km; 1 × strength, 30 min" */
export function bySport(all: Work[], state: OnboardedState): string {
  const lines = [...SPORTS, 'other'].map((sport) => {
    const some = all.filter((each) => each.sport === sport)
    const distanceM = some.reduce((sum, each) => sum + (each.distanceM ?? 0), 0)
    const size = sizeOf({ sport, distanceM, durationMin: durationOf(some) }, state)
    return some.length > 0 && `${some.length} × ${sport}, ${size}`
  })
  return joined('; ', ...lines)
}

export const IS_FORECAST = 'That is a forecast, which follows what you do until then.'
