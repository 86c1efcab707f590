import { both, eachSide } from './exercise'

export const MOBILITY_EXERCISES = {
  'leg-swing': eachSide(
    'Leg swings',
    'Hold a wall and swing one leg forwards and back, a little higher each time.',
  ),
  'side-swing': eachSide(
    'Sideways leg swings',
    'Face a wall and swing one leg across your body and out, with your hips facing forward.',
  ),
  'hip-circle': both(
    'Hip circles',
    'With hands on hips, draw slow, wide circles one way and then the other.',
  ),
  'knee-hug': both(
    'Walking knee hugs',
    'With each step, draw a knee to your chest and rise tall on the standing leg.',
  ),
  'walking-lunge': both(
    'Walking lunges',
    'Take long, slow steps, sinking gently and reaching overhead with each.',
  ),
  'hamstring-sweep': both(
    'Hamstring sweeps',
    'Put one heel ahead, sit back and sweep your hands past that foot. Step on and alternate.',
  ),
  'calf-stretch': eachSide(
    'Wall calf stretch',
    'Lean on a wall with one leg straight behind you and its heel down.',
  ),
  'soleus-stretch': eachSide(
    'Bent-knee calf stretch',
    'From a short stance at a wall, bend the back knee while its heel stays down.',
  ),
  'quad-stretch': eachSide(
    'Standing quad stretch',
    'Hold one foot behind you with knees together, and tuck your pelvis under.',
  ),
  'figure-four': eachSide(
    'Figure-four stretch',
    'On your back, cross one ankle over the other knee and draw both towards you.',
  ),
  'hip-flexor': eachSide(
    'Kneeling hip stretch',
    'Kneel on one knee, squeeze that glute and shift forward without arching your back.',
  ),
  'couch-stretch': eachSide(
    'Couch stretch',
    'Kneel on a cushion with your back shin up a wall or sofa, and rise only as far as is comfortable.',
  ),
  pigeon: eachSide(
    'Pigeon',
    'Lay one shin across in front of you with the other leg long behind, and fold forward. Stop if the knee hurts.',
  ),
  'ninety-ninety': both(
    '90/90 switches',
    'Sit with bent knees and wide feet, and lower both knees slowly to one side and then the other.',
  ),
  butterfly: both('Butterfly', 'Sit tall with your soles together and let your knees sink.'),
  'adductor-rock': eachSide(
    'Inner-thigh rock',
    'On hands and knees with one leg straight out to the side, rock your hips slowly back.',
  ),
  'ankle-circle': eachSide(
    'Ankle circles',
    'Lift one foot and draw the largest slow circles you can, in both directions.',
  ),
  'knee-to-wall': eachSide(
    'Knee to wall',
    'With your toes a little way from a wall, glide the knee to touch it while the heel stays down.',
  ),
  'toe-sit': both('Toe sit', 'Kneel with your toes tucked under and ease your weight back onto your heels.'),
  'shin-sit': both(
    'Kneeling shin stretch',
    'Kneel with the tops of your feet flat and sit back gently, hands on the floor for support.',
  ),
  'deep-squat': both(
    'Deep squat hold',
    'Sink into a low squat, holding a door frame if needed, and sway from foot to foot.',
  ),
  'down-dog': both(
    'Downward dog',
    'From hands and feet, lift your hips high with a long back and press each heel down in turn.',
  ),
  'lying-hamstring': eachSide(
    'Lying hamstring stretch',
    'On your back, hold behind one thigh and straighten that knee until you feel a mild pull.',
  ),
  'leg-floss': eachSide(
    'Leg flossing',
    'On your back with one thigh held, slowly straighten and bend the knee. It should never tingle.',
  ),
  'half-split': eachSide(
    'Half split',
    'Kneel with one leg straight ahead on its heel, and tip forward from the hips.',
  ),
  'standing-hamstring': eachSide(
    'Standing hamstring stretch',
    'Rest a heel on a low step and hinge forward with a long back.',
  ),
  'forward-fold': both(
    'Forward fold',
    'With soft knees, hang forward from the hips and let your head go. Come up slowly.',
  ),
  inchworm: both('Inchworm', 'Fold forward, walk your hands out to a plank, and walk them back.'),
  'open-book': eachSide(
    'Open book',
    'Lie on your side with knees bent, and sweep the top arm over to the floor behind, following it with your eyes.',
  ),
  'cat-cow': both(
    'Cat and cow',
    'On hands and knees, round your back as you breathe out and arch it as you breathe in.',
  ),
  'thread-needle': eachSide(
    'Thread the needle',
    'On hands and knees, slide one arm under the other until that shoulder rests, then reach it to the ceiling.',
  ),
  sphinx: both(
    'Sphinx',
    'Lie on your front, propped on your forearms, and draw your chest forward with a long neck.',
  ),
  'chair-lat': both(
    'Kneeling chest drop',
    'Kneel with your elbows on a chair and let your chest sink between your arms.',
  ),
  'lunge-twist': eachSide(
    'Lunge with a twist',
    'In a long lunge with both hands down, turn and reach the inside arm to the ceiling.',
  ),
  'arm-circle': both(
    'Arm circles',
    'Swing your arms in slow circles that grow larger, forwards and then backwards.',
  ),
  'doorway-stretch': eachSide(
    'Doorway chest stretch',
    'Rest a forearm on a door frame and turn gently away from it.',
  ),
  'cross-body': eachSide('Cross-body stretch', 'Draw one arm across your chest, keeping that shoulder down.'),
  'overhead-reach': eachSide(
    'Overhead side reach',
    'Reach one arm overhead and lean away from it, breathing into your ribs.',
  ),
  'wall-slide': both(
    'Wall slides',
    'With your back and forearms against a wall, slide your arms up and down without arching.',
  ),
  'towel-pass': both(
    'Towel pass-over',
    'Hold a towel very wide and lift it over and behind your head, only as far as is easy.',
  ),
  'neck-turn': both('Neck turns', 'Sit tall, tuck your chin slightly and look slowly over each shoulder.'),
  'seated-twist': eachSide(
    'Seated twist',
    'Sit tall and turn to one side, with a hand on the opposite knee.',
  ),
  'seated-figure-four': eachSide(
    'Seated figure four',
    'Cross an ankle over the other knee and lean forward with a long back.',
  ),
  'ankle-pump': both('Ankle pumps', 'Sitting or standing, rock from heels to toes in a steady rhythm.'),
  'child-pose': both('Child’s pose', 'Sit back on your heels with your arms long and your forehead down.'),
  'belly-breathing': both(
    'Belly breathing',
    'Lie with a hand on your belly. Let it rise as you breathe in, and breathe out for longer.',
  ),
  'knee-rock': both('Knee rocks', 'On your back with knees bent, let them sway slowly from side to side.'),
  'legs-up-wall': both('Legs up the wall', 'Lie with your legs resting up a wall and breathe slowly.'),
  'sun-salutation': both(
    'Slow sun salutation',
    'Reach up, fold, step back to a plank, lower, lift your chest, press to downward dog, then step in and rise.',
  ),
}
