import { describe, expect, it } from 'vitest'
import { racer, say } from '../testing/conversation'

// Today is Monday 4 January 2027.
function cardFor(text: string) {
  const athlete = racer('marathon', 14400)
  athlete.state = { ...athlete.state, sessions: [] }
  for (const [templateId, date] of Object.entries(SESSIONS))
    athlete.write('sessionAdded', { templateId, date })
  return say(athlete, text).proposedChange
}

const SESSIONS = {
  'run-lt-tempo-3': '2027-01-04',
  'run-km-repeats-1': '2027-01-05',
  'run-long-1': '2027-01-10',
}

describe('requests without the usual verb', () => {
  it.each([
    "Friday's a write-off, I'm afraid",
    'no chance of training on Friday',
    "I'm tied up all day Friday",
    'Can we leave Friday empty?',
    'Not available on Friday',
    'Friday is out for me',
    "I can't fit anything in on Friday",
    'Nothing on Friday please',
  ])('takes Friday off for "%s"', (text) => {
    expect(cardFor(text)).toEqual({ type: 'dayOff', dates: ['2027-01-08'] })
  })

  it.each([
    "bump tomorrow's run to Saturday",
    "I'd rather do the intervals on Saturday",
    "Can Sunday's run go on Saturday",
    'change the long run to Saturday',
    'long run on Saturday this week please',
  ])('moves a session to Saturday for "%s"', (text) => {
    expect(cardFor(text)).toMatchObject({ type: 'move', date: '2027-01-09' })
  })

  it.each([
    ["I've come down with something", 'sick'],
    ["I'm not feeling well", 'sick'],
    ['tested positive this morning', 'sick'],
    ['my left achilles is grumbling', 'injured'],
    ['went over on my ankle', 'injured'],
    ["I've done my hamstring", 'injured'],
  ])('reads "%s" as %s', (text, ailment) => {
    expect(cardFor(text)).toMatchObject({ type: 'episode', kind: ailment })
  })

  it.each([
    ["I'm in Berlin for work Thursday to Saturday", 'travel'],
    ['swap today for a recovery jog', 'swap'],
    ["squeeze today's run into 35 minutes", 'swap'],
  ])('reads "%s" as %s', (text, kind) => {
    expect(cardFor(text)?.type).toBe(kind)
  })

  it.each([
    "I can't wait for Sunday",
    "I can't get my watch to sync today",
    'Can you explain the run on Thursday?',
    "you've twisted my arm",
    'I am not well rested',
    'I am not running well today',
    'I am off to run tomorrow',
    'I am in training until March',
  ])('changes nothing for "%s"', (text) => {
    expect(cardFor(text)).toBeNull()
  })
})
