import { describe, expect, test } from 'vitest'
import { TEMPLATES } from '../library'
import { testProtocolOf } from './testResult'
import { readDistance, readDuration, readMinutes, readTest } from './typed'

const METRIC = { units: 'metric', pool: '25m' }
const IMPERIAL = { units: 'imperial', pool: '25yd' }

test.each([
  [' 45 ', 60, 45],
  ['45,4', 60, 45],
  ['130', 60, 130],
  ['45 MIN', 60, 45],
  ['1h30', 60, 90],
  ['1:30', 60, 90],
  ['12:30', 20, 13],
  ['12:30', 740, 750],
])('“%s” for a session of %d minutes is %d minutes', (text, expected, value) => {
  expect(readMinutes(text, expected)).toEqual({ ok: true, value })
})

test.each([
  ['', 'Enter the minutes'],
  ['0', 'from 1 minute'],
  ['-5', 'negative'],
  ['1.5', 'hours or minutes'],
  ['soon', 'not a time'],
  ['3000', '48 hours'],
])('“%s” is refused as minutes', (text, cause) => expect(readMinutes(text).message).toContain(cause))

test('a bare swim distance is in the unit of the pool', () => {
  expect(readDistance('1,500', 'swim', METRIC).value).toBe(1500)
  expect(readDistance('1000', 'swim', IMPERIAL).value).toBe(914.4)
  expect(readDistance('1,5 km', 'swim', IMPERIAL).value).toBe(1500)
  expect(readDistance('1.5', 'swim', METRIC).message).toContain('add a unit')
  expect(readDistance('10,5', 'run', METRIC).value).toBe(10500)
})

test('a duration keeps its seconds', () => {
  expect(['23:30', '1:02:15', '45'].map((text) => readDuration(text).value)).toEqual([1410, 3735, 2700])
})

test("a distance that is too far is named in the athlete's unit", () => {
  expect(readDistance('8000', 'run', IMPERIAL).message).toMatch(/^8000 mi is too far.*8000 m\.$/)
  expect(readDistance('8000 m', 'run', IMPERIAL).value).toBe(8000)
})

describe("the library's tests", () => {
  const protocols = TEMPLATES.flatMap((template) => testProtocolOf(template) ?? [])
  const asking = (words) => protocols.find(({ questions }) => questions[0].label.includes(words))

  test('each have a protocol of their own', () => expect(new Set(protocols).size).toBe(protocols.length))

  test.each([
    ['5K', ['25:00'], METRIC, 'Your threshold pace becomes 5:15/km.'],
    ['pace of the last 20', ['5:00'], METRIC, 'Your threshold pace becomes 5:00/km.'],
    ['pace of the last 20', ['8.03'], IMPERIAL, 'Your threshold pace becomes 8:03/mi.'],
    ['power of the 20', ['200 W'], METRIC, 'Your FTP becomes 190 W.'],
    ['best minute', ['300'], METRIC, 'Your FTP becomes 225 W.'],
    ['400', ['7:00', '3:20'], METRIC, 'Your swim threshold pace becomes 1:50/100 m.'],
    ['400', ['7:00', '3:20'], IMPERIAL, 'Your swim threshold pace becomes 1:50/100 yd.'],
    ['1000', ['20:00'], METRIC, 'Your swim threshold pace becomes 2:00/100 m.'],
  ])('turn the answer to “%s”, %j, into a threshold', (words, texts, display, summary) => {
    expect(readTest(asking(words), texts, display).summary).toBe(summary)
  })

  test.each([
    ['pace of the last 20', ['2:00'], 'threshold pace 2:01/mi'],
    ['pace of the last 20', ['4:05'], 'threshold pace 4:05/mi'],
    ['pace of the last 20', ['45:00'], 'threshold pace 45:00/mi'],
    ['power of the 20', ['2000'], 'FTP 1900 W'],
    ['1000', ['7:00'], 'swim threshold pace 0:42/100 yd'],
  ])('refuse the answer to “%s”, %j, that no profile could hold', (words, texts, threshold) => {
    expect(readTest(asking(words), texts, IMPERIAL).message).toContain(threshold)
  })

  test('refuse swim times that contradict each other, or one left out', () => {
    expect(readTest(asking('400'), ['6:00', '3:20'], METRIC)).toMatchObject({ ok: false, at: 1 })
    expect(readTest(asking('400'), ['', '3:20'], METRIC)).toMatchObject({ ok: false, at: 0 })
  })
})
