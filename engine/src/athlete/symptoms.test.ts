import { expect, it } from 'vitest'
import { COMMON_SYMPTOMS, RED_FLAGS, redFlagAdvice, redFlagsIn } from '.'

it('knows each red flag by its own label, picked or typed, at its own urgency', () => {
  for (const flag of RED_FLAGS) {
    expect(redFlagsIn([flag.label])).toEqual([flag])
    expect(redFlagsIn(flag.label.toLowerCase()), flag.label).toContainEqual(flag)
    expect(redFlagsIn(flag.label.toLowerCase())[0].urgency, flag.label).toBe(flag.urgency)
  }
})

it('raises none for everyday symptoms, alone or together', () => {
  const picked = Object.values(COMMON_SYMPTOMS).flat()
  expect(redFlagsIn(picked)).toEqual([])
  expect(redFlagsIn(picked.map((label) => label.toLowerCase()))).toEqual([])
})

it.each([
  ['CHEST PAIN', 'emergency'],
  ['chest_pain', 'emergency'],
  ['chestPain', 'emergency'],
  ['my chest feels really tight on hills', 'emergency'],
  ['no fever, but pain in my chest', 'emergency'],
  ['No, chest pain', 'emergency'],
  ['I passed out after the run', 'emergency'],
  ['I can’t breathe properly', 'emergency'],
  ['heart was racing and I got dizzy', 'emergency'],
  ['coughing up blood', 'emergency'],
  ['cough, fever, confusion', 'emergency'],
  ['got really hot on the ride and now I feel confused and sick', 'emergency'],
  ['left calf is hot and swollen', 'today'],
  ['pee is dark brown', 'today'],
  ['crashed and hit my head', 'today'],
  ["can't put weight on it", 'today'],
  ['fever for 5 days', 'week'],
  ['been limping since Sunday', 'week'],
  ['exhausted for three weeks now', 'week'],
])('finds a red flag in "%s"', (text, urgency) => {
  expect(redFlagsIn(text)[0]?.urgency).toBe(urgency)
})

it.each([
  'a cold, no chest pain',
  "I don't have any chest pain",
  'no fever or chest pain',
  'chest cold and a cough',
  'my chest strap is too tight',
  "I'm confused about my plan",
  'I feel confused about hot races',
  'fever since yesterday',
  'I have a fever, skip this week',
  "can't breathe through my nose",
  'exhausted after work',
  'my calf is sore',
  '',
])('finds none in "%s"', (text) => {
  expect(redFlagAdvice(text)).toBeNull()
})
