import { both } from './exercise'

export const DRILLS = {
  stride: both(
    'Stride',
    'On flat ground, speed up smoothly to about nine tenths of a sprint, stay tall and loose, then coast down.',
  ),
  'hill-sprint': both(
    'Hill sprint',
    'From a walk, drive up the slope with quick, powerful steps and strong arms. Look ahead, not at your feet.',
  ),
  'a-march': both(
    'A-march',
    'Walk tall, lifting each knee to hip height with the toes up. Put the foot down right under your hip.',
  ),
  'a-skip': both(
    'A-skip',
    'Skip with one knee driving to hip height, then snap that foot down beneath you. Swing the opposite arm.',
  ),
  ankling: both(
    'Ankling',
    'Take tiny, quick steps with almost straight knees, rolling from the ball of the foot to a light heel touch.',
  ),
  'heel-flicks': both(
    'Heel flicks',
    'Jog slowly forwards, drawing each heel straight up under your hip with a quick rhythm.',
  ),
  'high-knees': both(
    'High knees',
    'Run almost on the spot with quick knees to hip height. Do not lean back.',
  ),
  'side-shuffle': both(
    'Side shuffle',
    'Skip sideways with soft knees, without crossing your feet. Change direction halfway.',
  ),
  'straight-leg-run': both(
    'Straight-leg run',
    'With straight knees and toes up, pull the ground back beneath you in low, quick steps.',
  ),
  'power-skip': both(
    'Power skip',
    'Skip for height, pushing fully off one foot as the other knee drives up. Land softly.',
  ),
  'aero-hold': both(
    'Race position',
    'Rest on the aero bars or the drops with loose shoulders and a long back. Keep your eyes on the road.',
  ),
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
}
