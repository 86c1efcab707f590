import { both, eachSide } from './exercise'

export const ROLLING = {
  'roll-calf': eachSide(
    'Roll the calf',
    'Sit with one calf on the roller and roll slowly from the ankle to just below the knee.',
    'foam_roller',
  ),
  'roll-quad': eachSide(
    'Roll the thigh',
    'Face down on your forearms, roll from the hip to just above the kneecap.',
    'foam_roller',
  ),
  'roll-glute': eachSide(
    'Roll the glute',
    'Sit on the roller, lean to one side and make small, slow passes.',
    'foam_roller',
  ),
  'roll-hamstring': eachSide(
    'Roll the hamstring',
    'With the roller under one thigh, roll from the sit bone to just above the knee.',
    'foam_roller',
  ),
  'roll-upper-back': both(
    'Roll the upper back',
    'Support your head and roll between the shoulder blades and the lowest ribs. Leave the lower back alone.',
    'foam_roller',
  ),
  'roll-lat': eachSide(
    'Roll below the armpit',
    'Lie on your side with the arm overhead and the roller under your upper ribs, and rock gently.',
    'foam_roller',
  ),
  'roll-adductor': eachSide(
    'Roll the inner thigh',
    'Face down with one knee out to the side on the roller, roll along the inner thigh.',
    'foam_roller',
  ),
}
