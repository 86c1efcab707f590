import { fitOffer, similarSessions } from '@coach/engine/advice'
import type { Alternative } from '@coach/engine/advice'
import { sevenDaysFrom } from '@coach/engine/calendar'
import { FAMILIES, searchTemplates, templateOf } from '@coach/engine/library'
import { durationOf, suitedTemplates } from '@coach/engine/planning'
import type { PlannedSession, SessionTemplate, Sport } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { distanceAt, minutesFor, minutesRange } from '@coach/engine/workout'
import { changedBy, dayIn, fitting, hintFor, hintIn, metresIn, minutesIn } from '../details'
import { noSuchSession, openSessions, sessionsMeant, weekIn } from '../details'
import { askFor, dated, sizeOf } from '../reply'
import type { Answer, Reply, Scene } from '../reply'
import { libraryItemIn } from '../topics/library'
import { held, propose } from './propose'

type Choice = Pick<Alternative, 'template' | 'minutes'>
/** The session that is meant, and the day's others if the message names none of them. */
type Meant = Scene & { session: PlannedSession; template: SessionTemplate; others: PlannedSession[] }

function changing(change: (meant: Meant) => Reply | string, wordsOf = (text: string) => text): Answer {
  return (scene) => {
    const hint = hintFor(scene, wordsOf(scene.text))
    const [session, ...others] = sessionsMeant(scene, hint)
    const template = session && templateOf(session)
    if (!template) return session ? 'That is a race, which stays as it is.' : noSuchSession(hint, scene.today)
    return change({ ...scene, session, template, others: hint.sport || hint.kind ? [] : others })
  }
}

function swap(meant: Meant, { template, minutes }: Choice, note = '', dropped: PlannedSession[] = []): Reply {
  const { session, state, today } = meant
  const payload = { sessionId: session.id, templateId: template.id, durationMin: minutes }
  const skips = dropped.map(({ id }) => held('sessionSkipped', { sessionId: id }))
  const change = skips[0]
    ? [held('sessionSwapped', payload), ...skips]
    : { type: 'swap' as const, ...payload }
  const distanceM = distanceAt(template, state.profile, minutes)
  const size = sizeOf({ ...payload, sport: template.sport, distanceM }, state)
  const lead = `In place of ${dated([session, ...dropped], today)}, you can do ${template.familyName} (${size}).`
  return propose(meant, change, lead, note)
}

const scaled = (minutes: number, share: number): number => Math.floor((minutes * share) / 5) * 5

/** What is left after "halve it", "take 20% off" or "cut it to 70%". */
function shareIn(text: string, usual: number): number {
  const [, isWhole, percent] = /\b(to |at |do )?(\d+) percent/.exec(text) ?? []
  if (percent) return isWhole ? +percent / 100 : 1 + (Math.sign(usual - 1) * +percent) / 100
  return /\bhalve|in half|by half\b/.test(text) ? 0.5 : usual
}

function lengthAskedFor({ message, state }: Scene, template: SessionTemplate, usual: number): number {
  const metres = metresIn(message)
  return minutesIn(message, usual) ?? Math.round((metres && minutesFor(template, state.profile, metres)) ?? 0)
}

export const resize = changing((meant) => {
  const { session, template, others, text } = meant
  const planned = session.durationMin
  const asked = lengthAskedFor(meant, template, planned)
  if (!asked && /\bonly\b/.test(text)) return askFor('How many minutes do you have?')
  const share = shareIn(text, /longer|extend|more time|further/.test(text) ? 1.25 : 0.7)
  const wanted = asked ? changedBy(planned, asked, text) : scaled(planned, share)
  // "I only have 40 minutes" is a limit, and for the whole day.
  const isLimit = asked === wanted && /\b(?:only|have(?! \w+ time)|got|max|under|squeeze|fit)\b/.test(text)
  const left = wanted - (isLimit ? durationOf(others) : 0)
  if (left === planned || (isLimit && left > planned))
    return `That works as planned: you have ${dated([session, ...others], meant.today)}.`
  const dropped = isLimit && left < planned * 0.75 ? others : []
  const minutes = dropped[0] ? Math.min(wanted, planned) : left
  const fit = fitOffer(meant.state, template, minutes)
  const choice = fit.fits ? { template, minutes } : fit.instead
  return choice ? swap(meant, choice, '', dropped) : `${session.name}: ${fit.message}`
})

/** An easy session in place of a hard one, or else the same one, in these minutes or the least that it takes. */
function gentler({ state }: Scene, template: SessionTemplate, minutes: number): Choice {
  const isGentle = ({ template: { sport, role }, missing }: Alternative): boolean =>
    sport === template.sport && missing.length === 0 && ['easy', 'recovery', 'strength'].includes(role)
  const [other] = template.zone > 2 ? similarSessions(state, template, minutes, isGentle) : []
  return other ?? { template, minutes: Math.max(minutes, minutesRange(template, state.profile).least) }
}

export const easier = changing((meant) => {
  const { durationMin, zone } = meant.session
  const choice = gentler(meant, meant.template, zone > 2 ? durationMin : scaled(durationMin, 0.7))
  return swap(meant, choice, 'That is easier, and what is left out is not made up later.')
})

export const harder = changing((meant) => {
  const { session, template, state } = meant
  const next = FAMILIES.get(template.family)?.find(({ level }) => level === template.level + 1)
  const isGentle = session.zone <= 2 && session.sport !== 'strength'
  if (!next || isGentle)
    return `${session.name} ${isGentle ? 'is meant to be gentle' : 'has no harder level'}. I can make it longer, or swap it for a session that you name.`
  const minutes = Math.max(session.durationMin, minutesRange(next, state.profile).natural)
  return swap(meant, { template: next, minutes }, 'That is one level harder.')
})

export const easierWeek: Answer = (scene) => {
  const open = fitting(openSessions(scene), { days: sevenDaysFrom(weekIn(scene)) })
  const total = durationOf(open)
  const share = Math.min(1, (minutesIn(scene.message, 240) ?? total * shareIn(scene.text, 0.6)) / total)
  const writes = open.flatMap((session) => {
    const [template, most, sessionId] = [templateOf(session), scaled(session.durationMin, share), session.id]
    const choice = template && gentler(scene, template, most)
    if (!choice || choice.minutes > most) return choice ? held('sessionSkipped', { sessionId }) : []
    return held('sessionSwapped', { sessionId, templateId: choice.template.id, durationMin: choice.minutes })
  })
  const lead = `I can make that week easier: nothing hard, and at most ${formatMinutes(total * share)} in place of ${formatMinutes(total)}.`
  return open[0] ? propose(scene, writes, lead) : 'That week has no open sessions yet. I can mark days off.'
}

const OTHER_KINDS = /\b(?:walk|treadmill|indoor|core|bodyweight)\b/

/** The session that these words ask for, at the athlete's level. */
function templateIn({ state, today, message }: Scene, words: string, usual: Sport): SessionTemplate | null {
  const { sport = usual, kind } = hintIn(words)
  const q = kind?.replace('goalPace', 'race pace') ?? OTHER_KINDS.exec(words)?.[0]
  const all = libraryItemIn(words)?.levels ?? searchTemplates({ q, sport })
  const found = all.filter(({ role }) => q ?? (role === 'easy' || role === sport))
  const suited = new Map(suitedTemplates(state, today).map((each) => [each.family, each]))
  const ranked = [...found.flatMap(({ family }) => suited.get(family) ?? []), ...found]
  const minutes = minutesIn(message) ?? 0
  return ranked.find((each) => minutesRange(each, state.profile).most >= minutes) ?? ranked[0] ?? null
}

const OLD_THEN_NEW = /^(.*\b(?:swap|replace|change|turn|switch|substitute)\b.*?) (?:for|with|to|into) (.*)/

/** The words for the old session, with any day, and those for the new one. */
function sidesOf(text: string): [old: string, fresh: string] {
  const [, first, second] = /^(.*) (?:instead of|in place of|rather than|than) (.*)/.exec(text) ?? []
  const [, old = '', fresh = text] = OLD_THEN_NEW.exec(text) ?? /^(.*)(?:[,.?]| and) (.+)/.exec(text) ?? []
  return [`${second ?? old} ${/\b(?:tomorrow|tonight|\w+day)\b/.exec(text) ?? ''}`, first ?? fresh]
}

function replaced(meant: Meant): Reply {
  const { session, template, state } = meant
  const fresh = sidesOf(meant.text)[1].replace(/elliptical|cross trainer/, 'bike')
  const { sport = session.sport, kind } = hintIn(fresh)
  const family =
    (kind ?? (OTHER_KINDS.test(fresh) || (session.sport === 'swim' && sport !== 'swim'))) &&
    templateIn(meant, fresh, session.sport)?.family
  const isWanted = ({ template: other }: Alternative): boolean =>
    family ? other.family === family : other.family !== template.family && other.sport === sport
  const found = similarSessions(state, template, minutesIn(meant.message) ?? session.durationMin, isWanted)
  const choice = found.find((each) => sport !== session.sport && each.template.zone <= 2) ?? found[0]
  return choice
    ? swap(meant, choice)
    : askFor(`Nothing like that fits in place of ${session.name}. What else?`)
}
export const replace = changing(replaced, (text) => sidesOf(text)[0])

export const add: Answer = (scene) => {
  // In "a jog after the long ride", the ride gives only the day.
  const [words = '', beside = ''] = scene.text.split(/(?<= an? .*) (?:after|before|following|on ?to) /)
  const [other] = hintIn(beside).sport ? sessionsMeant(scene, hintFor(scene, beside)) : []
  const date =
    dayIn({ ...scene, text: words }) ?? (/\bday$/.test(words) ? null : (other?.date ?? dayIn(scene)))
  const template = templateIn(scene, words, 'run')
  if (!template || !date) return template ? askFor('Which day suits it?', 'Today', 'Tomorrow') : null
  const { least, natural, most } = minutesRange(template, scene.state.profile)
  const asked = lengthAskedFor(scene, template, natural) || natural
  const durationMin = Math.max(least, Math.min(most, asked))
  if (Math.abs(durationMin - asked) > asked / 10)
    return askFor(`${template.familyName} takes ${least} to ${most} minutes. How long shall it be?`)
  return propose(scene, [held('sessionAdded', { templateId: template.id, date, durationMin })])
}
