import { both, eachSide } from './exercise'

export const MAT_EXERCISES = {
  'pilates-hundred': both(
    'The hundred',
    'On your back with knees over hips, lift your head and pump straight arms: five beats in, five beats out.',
  ),
  'roll-up': both(
    'Roll-up',
    'From lying, reach forward and peel your spine off the floor one part at a time. Roll down as slowly.',
  ),
  'leg-circle': eachSide(
    'Leg circles',
    'On your back, point one leg at the ceiling and draw circles with it while your hips stay still.',
  ),
  'donkey-kick': eachSide(
    'Donkey kick',
    'On hands and knees, press one heel towards the ceiling without arching your back.',
  ),
  'knee-circle': eachSide(
    'Knee circles',
    'On hands and knees, draw a big, slow circle with one knee. Change direction halfway.',
  ),
  'hurdle-leg': eachSide(
    'Hurdle leg',
    'Stand with your hands on a wall, and lift one knee out and over an imagined hurdle. Reverse halfway.',
  ),
  'nordic-curl': both(
    'Nordic curl',
    'Kneel with your heels held down. Lower your straight body as slowly as you can, catch yourself and push back up.',
  ),
  burpee: both(
    'Burpee',
    'Squat, jump or step your feet back to a plank, bring them in again and stand up with a small jump.',
  ),
}
