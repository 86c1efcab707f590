import { both, eachSide } from './exercise'

export const LOADED_EXERCISES = {
  'kettlebell-swing': both(
    'Kettlebell swing',
    'Hinge to send the bell back between your legs, then snap your hips forward so that it floats to chest height.',
    'weights',
  ),
  'half-get-up': eachSide(
    'Half get-up',
    'Lie with a weight held straight above one shoulder. Rise to your other elbow, then hand, and lower again.',
    'weights',
  ),
  'overhead-press': both(
    'Overhead press',
    'Stand with ribs down and glutes tight, and press the weight from your shoulders to straight arms.',
    'weights',
  ),
  'bench-press': both(
    'Bench press',
    'With feet flat and shoulder blades squeezed, lower the weight to your chest and press it up. Use a spotter or safety bars.',
    'weights',
  ),
  'pallof-press': eachSide(
    'Pallof press',
    'Stand side-on to an anchored band. Press it straight out from your chest without letting it turn you.',
    'band',
  ),
}
