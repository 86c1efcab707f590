import { expect, test } from 'vitest'
import { xmlNumber } from './xml'

test('a number may have one decimal comma, and many commas are no number', () => {
  const texts = ['1.5', '1,5', '1,5,5', ','.repeat(20_000)]
  expect(texts.map(xmlNumber)).toEqual([1.5, 1.5, undefined, undefined])
})
