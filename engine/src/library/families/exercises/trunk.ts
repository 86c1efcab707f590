import { both, eachSide } from './exercise'

export const TRUNK_EXERCISES = {
  'dead-bug': both(
    'Dead bug',
    'On your back with arms and knees up, lower one arm and the opposite leg. Keep your lower back down, and alternate.',
  ),
  'bird-dog': both(
    'Bird dog',
    'On hands and knees, reach one arm and the opposite leg long without tipping. Alternate sides.',
  ),
  plank: both('Plank', 'On forearms and toes, hold a straight line with your glutes tight. Keep breathing.'),
  'knee-side-plank': eachSide(
    'Side plank from the knees',
    'On one forearm with knees bent, lift your hips in line with your shoulders.',
  ),
  'side-plank': eachSide(
    'Side plank',
    'On one forearm with straight legs, lift your hips and push the floor away.',
  ),
  'star-plank': eachSide(
    'Side plank with leg lift',
    'Hold a side plank and raise the top leg without letting your hips sag.',
  ),
  'shoulder-tap': both(
    'Shoulder taps',
    'In a high plank with feet wide, touch each shoulder in turn while your hips stay still.',
  ),
  'hollow-hold': both(
    'Hollow hold',
    'On your back, lift your shoulders and legs with the lower back pressed down. Bend your knees if it arches.',
  ),
  'bear-crawl': both(
    'Bear crawl',
    'With knees just off the floor, creep forwards and back, moving opposite hand and foot together.',
  ),
  'suitcase-carry': eachSide(
    'Suitcase carry',
    'Walk tall with a heavy bag in one hand, without leaning either way.',
  ),
  'mountain-climber': both(
    'Mountain climbers',
    'From a high plank, draw each knee to your chest in turn with your hips low.',
  ),
  'back-extension': both(
    'Back extension',
    'Lie face down and lift your chest a little, with eyes on the floor and arms by your sides.',
  ),
  'incline-push-up': both(
    'Incline push-up',
    'With hands on a counter or sturdy table, lower your chest to the edge and press away in one line.',
  ),
  'push-up': both(
    'Push-up',
    'Lower your chest with the elbows angled back, then press up in one piece. Use your knees if your hips sag.',
  ),
  'pike-push-up': both(
    'Pike push-up',
    'With hips high, bend your elbows to lower your head just ahead of your hands, then press back.',
  ),
  'blade-push-up': both(
    'Shoulder-blade push-up',
    'In a high plank with straight arms, let your shoulder blades slide together, then push them apart.',
  ),
  'prone-y': both(
    'Y and T raise',
    'Lie face down and lift your arms, thumbs up, first in a Y and then in a T. Keep your neck long.',
  ),
  'prone-swimmer': both(
    'Prone swimmer',
    'Face down with hands off the floor, sweep your arms slowly from overhead to your hips and back.',
  ),
  'band-row': both(
    'Band row',
    'Anchor a band at chest height and pull your elbows past your ribs without shrugging.',
    'band',
  ),
  'band-pull-apart': both(
    'Band pull-apart',
    'Hold a band ahead of you with straight arms and spread it until it meets your chest.',
    'band',
  ),
  'band-rotation': eachSide(
    'Band outward rotation',
    'With your elbow bent and tucked in, turn the forearm outwards against a light band.',
    'band',
  ),
  'band-swim-pull': both(
    'Band swim pull',
    'Bend forward facing an anchored band. With high elbows, press your hands back to your hips.',
    'band',
  ),
  'face-pull': both(
    'Face pull',
    'Tie a band firmly at chest height, so that it cannot snap back at you. Pull it towards your chin with elbows wide.',
    'band',
  ),
  'slow-pull-down': both(
    'Lowering pull-up',
    'Step up so that your chin is over the bar, then lower yourself for a count of three.',
    'pull_up_bar',
  ),
  'pull-up': both(
    'Pull-up',
    'From a hang, draw your shoulders down and pull your chin over the bar without swinging.',
    'pull_up_bar',
  ),
  'dumbbell-row': eachSide(
    'One-arm row',
    'With one hand on a bench and a flat back, pull the weight to your hip and lower it slowly.',
    'weights',
  ),
}
