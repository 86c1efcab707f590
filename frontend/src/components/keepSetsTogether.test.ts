import { expect, test } from 'vitest'
import { keepSetsTogether } from './keepSetsTogether'

test.each([
  ['Strides 4 × 15 s', 'Strides 4_×_15_s'],
  ['Threshold 400s: 4 × (600 + 400 m)', 'Threshold 400s: 4_×_(600_+_400_m)'],
  ['Quick-step run 2 × (1, 2, 4 min)', 'Quick-step run 2_×_(1,_2,_4_min)'],
  ['Cruise intervals 7-6-5-3 min', 'Cruise intervals 7-6-5-3_min'],
  ['Brick 3 × (10 min ride + 5 min run)', 'Brick 3_×_(10_min ride_+ 5_min run)'],
  ['Easy run with strides 2 sets of 4 × 15 s', 'Easy run with strides 2_sets of 4_×_15_s'],
  ['Long run, 2 h 15 min, about 22.9 km', 'Long run, 2_h_15_min, about 22.9_km'],
  ['Club night, 1 h on 3 hills', 'Club night, 1_h on 3 hills'],
  ['Mobility: 6 stretches', 'Mobility: 6 stretches'],
])('%s wraps only between its parts', (name, wrapped) => {
  expect(keepSetsTogether(name).replaceAll('\u00a0', '_')).toBe(wrapped)
})
