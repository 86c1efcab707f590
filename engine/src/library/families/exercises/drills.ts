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
  downhill: both(
    'Downhill running',
    'Lean slightly with the slope, land under your hips with quick steps, and let your arms go wide for balance.',
  ),
  'hill-bound': both(
    'Hill bounding',
    'Push off hard into long, high strides, straightening the back leg fully and driving the front knee up.',
  ),
  'hill-spring': both(
    'Hill springing',
    'Bounce upwards from the ankles with short steps, gaining height on each and very little ground.',
  ),
  'power-hike': both(
    'Power hiking',
    'Lean into the slope from the ankles and take firm, even steps. Press on your thighs where it is steep.',
  ),
  'flying-sprint': both(
    'Flying sprint',
    'Build speed for the first half, run as fast as you can stay relaxed for the second, and slow down gradually.',
  ),
  'aqua-jog': both(
    'Aqua jogging',
    'Stay upright in deep water. Lift each knee, then drive the foot down and back, with arms swinging as on land.',
  ),
  'single-leg-pedal': both(
    'Single-leg pedalling',
    'On a trainer, unclip one foot and rest it clear of the wheel. Pedal full, quiet circles with the other.',
  ),
  cornering: both(
    'Cornering',
    'Brake before the turn, press on the outside pedal and look through to the exit.',
  ),
  braking: both(
    'Hard braking',
    'Ride straight, move your weight back and squeeze both brakes, the front one gradually harder.',
  ),
  'bottle-drill': both(
    'Bottle practice',
    'Keep your eyes ahead and hold a straight line while you take the bottle out, drink and put it back.',
  ),
  'first-transition': both(
    'First transition',
    'Fasten your helmet before you touch the bike. Run it by the saddle, and mount after the line.',
  ),
  'second-transition': both(
    'Second transition',
    'Get off before the line, rack the bike, and only then undo your helmet. Pull on your shoes and go.',
  ),
}
