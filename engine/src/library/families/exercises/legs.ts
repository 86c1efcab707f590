import { both, eachSide } from './exercise'

export const LEG_EXERCISES = {
  'general-warm-up': both(
    'Get warm',
    'March or jog on the spot, then do a few slow squats, hip circles and arm circles.',
  ),
  'chair-squat': both(
    'Chair squat',
    'Sit back until you touch a chair, then stand without using your hands. Knees follow your toes.',
  ),
  squat: both(
    'Bodyweight squat',
    'With feet shoulder-width apart, sit down between your heels as far as is comfortable, then stand tall.',
  ),
  'pause-squat': both(
    'Pause squat',
    'Squat down, stay still for a count of two with your chest up, then stand briskly.',
  ),
  'backpack-squat': both(
    'Backpack goblet squat',
    'Hug a loaded backpack to your chest and squat with your elbows inside your knees.',
  ),
  'goblet-squat': both(
    'Goblet squat',
    'Hold one weight at your chest, brace your trunk and squat deep with your heels down.',
    'weights',
  ),
  'loaded-squat': both(
    'Loaded squat',
    'With a bar on your back or weights at your shoulders, brace, squat under control and drive up. Use safety bars.',
    'weights',
  ),
  'wall-sit': both(
    'Wall sit',
    'Slide down a wall until your thighs are near level, and keep breathing as you hold.',
  ),
  bridge: both(
    'Glute bridge',
    'Lie on your back with knees bent. Press through your heels until hips, knees and shoulders line up.',
  ),
  'single-bridge': eachSide(
    'Single-leg bridge',
    'Bridge on one foot with the other knee held up. Keep your hips level.',
  ),
  'bridge-walkout': both(
    'Bridge walkout',
    'From a bridge, take small heel steps away until your legs are almost straight, then walk back.',
  ),
  'hip-hinge': both(
    'Hip hinge',
    'With soft knees and a long back, push your hips back until the hamstrings pull, then stand.',
  ),
  'single-deadlift': eachSide(
    'Single-leg deadlift',
    'Tip forward on one leg as the other reaches back. Keep your hips square, then stand tall.',
  ),
  'romanian-deadlift': both(
    'Romanian deadlift',
    'Slide the weights down your thighs by pushing your hips back. Stop before your back rounds.',
    'weights',
  ),
  deadlift: both(
    'Deadlift',
    'With the weight over mid-foot and a flat back, brace and push the floor away. Lower it the same way.',
    'weights',
  ),
  'hip-thrust': both(
    'Hip thrust',
    'With shoulders on a bench and a padded weight on your hips, lift until your trunk is level.',
    'weights',
  ),
  'hamstring-slide': both(
    'Hamstring slide',
    'Bridge with your heels on a towel on a smooth floor. Slide them out slowly, drop your hips and pull back.',
  ),
  'step-up': eachSide(
    'Step-up',
    'Put a whole foot on a sturdy step and rise without pushing off the back leg. Come down slowly.',
  ),
  'loaded-step-up': eachSide(
    'Loaded step-up',
    'Holding weights at your sides, step onto a knee-high box with the top leg doing the work.',
    'weights',
  ),
  'step-down': eachSide(
    'Step-down',
    'Stand on a step on one leg, and bend it until the other heel taps the floor. Keep the knee over the foot.',
  ),
  'reverse-lunge': eachSide(
    'Reverse lunge',
    'Step back and lower that knee towards the floor, then return through the front heel.',
  ),
  'side-lunge': eachSide(
    'Side lunge',
    'Step wide and sit back over that foot with the other leg straight, then push back to the middle.',
  ),
  'split-squat': eachSide(
    'Split squat',
    'From a long stance, lower straight down until the back knee almost touches, then rise.',
  ),
  'raised-split-squat': eachSide(
    'Rear-foot-raised split squat',
    'Rest your back foot on a chair that cannot slide, and squat on the front leg.',
  ),
  'loaded-split-squat': eachSide(
    'Loaded split squat',
    'Hold a weight in each hand and split squat with an upright trunk.',
    'weights',
  ),
  'single-squat': eachSide(
    'Single-leg chair squat',
    'Lower to a chair on one leg, touch it lightly and stand. Use a higher seat if the knee falls in.',
  ),
  balance: eachSide(
    'One-leg balance',
    'Stand on one bare foot with a soft knee. To make it harder, turn your head slowly.',
  ),
  'calf-raise': both('Calf raise', 'Rise high over your big toes, pause, and lower for a count of two.'),
  'bent-calf-raise': both(
    'Bent-knee calf raise',
    'Keep your knees bent as you raise and lower your heels, to work the deep calf.',
  ),
  'single-calf-raise': eachSide(
    'Single-leg calf raise',
    'With fingertips on a wall, rise fully on one foot and lower slowly.',
  ),
  'single-bent-calf': eachSide(
    'Single-leg bent-knee raise',
    'On one leg with the knee bent, lift and lower the heel without straightening up.',
  ),
  'heel-drop': eachSide(
    'Heel drop',
    'On the edge of a step, rise on both feet, then lower on one for a count of three.',
  ),
  'loaded-calf-raise': eachSide(
    'Backpack calf raise',
    'Wear a loaded backpack and do slow single-leg raises on a step, holding a rail.',
  ),
  'toe-raise': both(
    'Toe raise',
    'Lean back on a wall with your heels a foot away, and lift your toes towards your shins.',
  ),
  'tiptoe-walk': both(
    'Tiptoe walk',
    'Walk in small steps as high on your toes as you can, without letting the heels sink.',
  ),
  clamshell: eachSide(
    'Clamshell',
    'Lie on your side with knees bent and feet together. Open the top knee without rolling back.',
  ),
  'side-leg-raise': eachSide(
    'Side-lying leg raise',
    'Lift the straight top leg slightly behind you, toes facing forward, and lower it slowly.',
  ),
  'hip-hike': eachSide(
    'Hip hike',
    'Stand sideways on a step on one straight leg. Let the free hip drop, then lift it above level.',
  ),
  hydrant: eachSide(
    'Fire hydrant',
    'On hands and knees, lift one bent leg out to the side while your back stays level.',
  ),
  'adductor-plank': eachSide(
    'Inner-thigh plank',
    'In a side plank, rest your top knee on a chair and lift the lower leg to meet it.',
  ),
  'band-walk': both(
    'Band walk',
    'With a band above your ankles and soft knees, step sideways one way and then back.',
    'band',
  ),
  pogo: both(
    'Pogo hops',
    'Bounce on both feet with springy ankles and nearly straight knees. Keep each landing brief and quiet.',
  ),
  'line-hop': both('Side-to-side hops', 'With feet together, hop quickly to and fro over a line.'),
  'squat-jump': both('Squat jump', 'Dip, jump as high as you can and land softly. Reset before the next.'),
  skater: both(
    'Skater jump',
    'Leap sideways from one foot to the other, and hold each landing for a moment.',
  ),
  'broad-jump': both(
    'Standing long jump',
    'Swing your arms and jump forwards off both feet. Land in a quiet half squat.',
  ),
  'split-jump': both('Split jump', 'Jump from a shallow lunge, swap legs in the air and land softly.'),
  'single-hop': eachSide(
    'Single-leg hops',
    'Make small, quick hops on one foot with level hips. Stop if the shin or Achilles hurts.',
  ),
}
