import { both } from './exercise'

export const SWIM_DRILLS = {
  'wall-bubbles': both(
    'Bubbles at the wall',
    'Hold the wall, put your face in and hum the air out. Turn your head to breathe in, and repeat.',
  ),
  'front-glide': both(
    'Glide and kick',
    'Push off face down with your arms ahead and kick gently. Take a stroke whenever you want to breathe.',
  ),
  'side-kick': both(
    'Side kick',
    'Kick on your side, lower arm ahead and eyes down. Turn your head to breathe, and swap sides halfway.',
  ),
  'six-kick-switch': both(
    'Six-kick switch',
    'Kick six times on one side, take one stroke to roll to the other, breathe, and repeat.',
  ),
  'three-stroke-switch': both(
    'Three-stroke switch',
    'Kick six times on your side, take three full strokes, and settle on the other side.',
  ),
  fist: both('Fist drill', 'Swim freestyle with closed hands, so that the forearm has to hold the water.'),
  'front-scull': both(
    'Front scull',
    'Arms ahead, fingertips below wrists and wrists below elbows, sweep your hands out and in. Lift your chin to breathe.',
  ),
  'dog-paddle': both(
    'Long dog paddle',
    'Reach forward under water, tip the fingers down and press back to your hip. The arms never leave the water.',
  ),
  'single-arm': both(
    'Single arm',
    'Stroke with one arm while the other stays ahead. Roll fully, and change arms every length.',
  ),
  'catch-up': both(
    'Catch-up',
    'Leave one hand ahead until the other draws level with it, shoulder-width apart, then pull.',
  ),
  'fingertip-drag': both(
    'Fingertip drag',
    'Trail your fingertips along the surface as the arm comes forward, with a high, relaxed elbow.',
  ),
  'stroke-count': both(
    'Stroke counting',
    'Count each hand entry for a length. Lower the count by reaching and rolling, not by kicking harder.',
  ),
  'back-kick': both(
    'Kick on your back',
    'Lie back with ears under and hips up. Kick from the hips, keeping your knees below the surface.',
  ),
  'front-kick': both(
    'Kick on your front',
    'Stretch your arms ahead, with or without a board, and kick small and quick. Breathe whenever you need to.',
  ),
  backstroke: both(
    'Easy backstroke',
    'Look straight up, roll from side to side and let each hand enter little finger first.',
  ),
  pull: both(
    'Pull with a buoy',
    'Hold a pull buoy high between your thighs and swim freestyle without kicking.',
  ),
  sighting: both(
    'Sighting',
    'Lift only your eyes above the water as your lead arm extends, then turn your head to breathe as usual.',
  ),
  'head-up': both(
    'Head-up freestyle',
    'Swim with your chin on the water and your eyes ahead, using short strokes. Put your face down when your neck tires.',
  ),
  'buoy-turn': both(
    'Buoy turn',
    'Turn round a real or imagined buoy with short, wide strokes of the outside arm, then kick back up to speed.',
  ),
  paddles: both(
    'Paddles',
    'Enter fingertips first and press straight back. If a paddle slips or wobbles, the hand is crooked.',
  ),
  'butterfly-stroke': both(
    'Butterfly',
    'Press your chest down, pull both arms back together and swing them forward low. Kick as they enter and as they leave.',
  ),
  'one-arm-fly': both(
    'One-arm butterfly',
    'Swim butterfly with one arm while the other stays ahead, and breathe to the side. Change arms halfway.',
  ),
  breaststroke: both(
    'Breaststroke',
    'Pull, breathe, kick, then glide with your head between your arms. Keep your knees about hip-width apart.',
  ),
  'dolphin-kick': both(
    'Dolphin kick',
    'On your back with legs together, send a small wave from your chest down to your toes.',
  ),
  'swim-golf': both(
    'Swim golf',
    'Count the strokes of the swim and add its time in seconds. Try to lower that score on the next.',
  ),
  somersault: both(
    'Mid-pool somersault',
    'Halfway down each length, pull both arms to your sides, tuck your chin and roll over. Then swim on.',
  ),
  'tumble-turn': both(
    'Tumble turn',
    'Roll one stroke from the wall, plant both feet, and push off on your back with arms stretched. Twist as you glide.',
  ),
  drafting: both(
    'Drafting',
    'Swim a hand’s length behind a partner’s feet, or beside their hip, without touching them.',
  ),
}
