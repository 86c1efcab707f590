import { ANY_PHASE, level } from '../family'
import type { Family } from '../family'
import { lifting } from '../gym'

const light = lifting(2, 45)
const brisk = lifting(3, 60)
const quick = lifting(3, 30)
const rested = lifting(2, 60)

export const GENERAL_STRENGTH: Family[] = [
  {
    ...light.frame,
    id: 'strength-foundation',
    name: 'Foundation strength',
    phases: ['base', 'build'],
    purpose: 'Teaches the squat, hinge, push and brace that all later strength work builds on.',
    feel: 'Deliberate and well within yourself. Stop each set with at least two good repetitions left.',
    tip: 'Film one set from the side. It shows more than a mirror does.',
    mistake: 'Adding load before the movement is smooth.',
    levels: [
      level(
        'chair squat and bridge',
        light.sets(2, {
          'chair-squat': 10,
          bridge: 10,
          'incline-push-up': 8,
          'bird-dog': 10,
          'calf-raise': 12,
        }),
      ),
      level(
        'squat and hinge',
        light.sets(2, { squat: 12, 'hip-hinge': 12, 'incline-push-up': 10, 'step-up': 8, 'dead-bug': 12 }),
      ),
      level(
        'lunge and plank',
        light.sets(3, {
          'pause-squat': 10,
          'reverse-lunge': 8,
          bridge: 15,
          'incline-push-up': 12,
          plank: '30s',
        }),
      ),
      level(
        'split squat and push-up',
        light.sets(3, {
          'split-squat': 8,
          'single-bridge': 8,
          'push-up': 8,
          'prone-y': 10,
          'side-plank': '20s',
        }),
      ),
      level(
        'goblet squat and carry',
        light.sets(3, {
          'backpack-squat': 12,
          'single-deadlift': 8,
          'push-up': 10,
          'single-calf-raise': 12,
          'suitcase-carry': '30s',
        }),
      ),
    ],
  },
  {
    ...brisk.frame,
    id: 'strength-no-equipment',
    name: 'No-equipment circuit',
    role: 'travel',
    phases: ANY_PHASE,
    purpose: 'Works the whole body in the space beside a hotel bed.',
    feel: 'Warm and a little breathless, with two repetitions to spare at every station.',
    tip: 'Lower for a count of three to make any move harder without weights.',
    mistake: 'Racing the rounds and shrinking the movements.',
    levels: [
      level(
        '2 rounds of the basics',
        brisk.circuit(2, {
          squat: 15,
          'incline-push-up': 10,
          'reverse-lunge': 8,
          bridge: 15,
          'calf-raise': 15,
          plank: '30s',
        }),
      ),
      level(
        '3 rounds with side lunges',
        brisk.circuit(3, {
          squat: 15,
          'push-up': 6,
          'side-lunge': 8,
          'bridge-walkout': 6,
          'shoulder-tap': 16,
        }),
      ),
      level(
        '3 timed rounds',
        brisk.circuit(3, {
          'wall-sit': '40s',
          'push-up': '30s',
          'single-bridge': '30s',
          'mountain-climber': '30s',
          'prone-swimmer': '40s',
          'side-plank': '25s',
        }),
      ),
      level(
        '4 rounds on one leg',
        brisk.circuit(4, {
          'split-squat': 10,
          'push-up': 10,
          'single-deadlift': 8,
          'single-calf-raise': 12,
          'bear-crawl': '30s',
        }),
      ),
      level(
        '5 rounds, whole body',
        brisk.circuit(5, {
          'raised-split-squat': 8,
          'pike-push-up': 8,
          'hamstring-slide': 8,
          skater: 12,
          'push-up': 12,
          'hollow-hold': '30s',
        }),
      ),
    ],
  },
  {
    ...quick.frame,
    id: 'strength-express',
    name: 'Express strength',
    phases: ['base', 'build', 'peak'],
    purpose: 'Covers the lifts that matter most to an endurance athlete in about 20 minutes.',
    feel: 'Brisk, with one muscle group resting while another works. Keep two repetitions in hand.',
    tip: 'Do it straight after an easy run, while you are warm and already changed.',
    mistake: 'Dropping it in a busy week. A little, often, is what works.',
    levels: [
      level('three essentials', quick.circuit(4, { squat: 12, 'incline-push-up': 10, 'single-bridge': 8 })),
      level(
        'four moves',
        quick.circuit(3, { 'reverse-lunge': 8, 'push-up': 8, 'single-calf-raise': 10, 'dead-bug': 12 }),
      ),
      level(
        'five moves',
        quick.circuit(3, {
          'split-squat': 8,
          'push-up': 10,
          'single-deadlift': 6,
          'bent-calf-raise': 15,
          plank: '30s',
        }),
      ),
      level(
        'two trios',
        quick.circuit(3, { 'step-up': 8, 'push-up': 10, 'bridge-walkout': 6 }),
        quick.circuit(2, { 'side-lunge': 8, 'heel-drop': 8, 'side-plank': '25s' }),
      ),
      level(
        'seven moves',
        quick.circuit(2, {
          'raised-split-squat': 10,
          'push-up': 15,
          'hamstring-slide': 10,
          'single-squat': 6,
          'prone-y': 10,
          'single-bent-calf': 15,
          'star-plank': '25s',
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-maintenance',
    name: 'Maintenance strength',
    phases: ['peak', 'taper'],
    purpose: 'Keeps the strength that you have built while your energy goes into race training.',
    feel: 'Crisp and brief. You should not be sore tomorrow.',
    tip: 'Move with intent on the way up, and stop well short of failure.',
    mistake: 'Trying a new exercise close to a race.',
    levels: [
      level(
        'one set of seven',
        rested.sets(1, {
          squat: 8,
          'reverse-lunge': 8,
          'single-bridge': 8,
          'incline-push-up': 8,
          'single-calf-raise': 8,
          'bird-dog': 8,
          'side-plank': '20s',
        }),
      ),
      level(
        '2 × 8, legs and trunk',
        light.sets(2, { 'pause-squat': 8, 'step-up': 8, 'single-bridge': 8, 'dead-bug': 8 }),
      ),
      level(
        '2 × 6 on one leg',
        rested.sets(2, { 'split-squat': 6, 'single-deadlift': 6, 'single-calf-raise': 6, 'push-up': 6 }),
      ),
      level(
        'paired sets',
        light.circuit(3, { 'backpack-squat': 6, 'push-up': 6 }),
        light.circuit(3, { 'hamstring-slide': 6, 'heel-drop': 6 }),
      ),
      level(
        '3 × 5, short and strong',
        rested.sets(3, {
          'raised-split-squat': 5,
          'single-squat': 5,
          'loaded-calf-raise': 5,
          'pike-push-up': 5,
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-core',
    name: 'Core strength',
    phases: ANY_PHASE,
    purpose: 'Keeps your posture from folding late in a run, ride or swim.',
    feel: 'A deep, even tension round your middle, and nothing in the lower back.',
    tip: 'If you cannot breathe normally in a hold, choose the easier version.',
    mistake: 'Holding on after your hips have sagged.',
    levels: [
      level(
        'dead bug and bird dog',
        light.sets(2, { 'dead-bug': 12, 'bird-dog': 12, 'knee-side-plank': '20s', bridge: 12 }),
      ),
      level(
        'planks all round',
        light.circuit(3, { plank: '30s', 'side-plank': '20s', 'back-extension': 10, 'dead-bug': 14 }),
      ),
      level(
        'resisting the twist',
        light.circuit(3, {
          'shoulder-tap': 16,
          'side-plank': '30s',
          'bird-dog': 16,
          'single-bridge': 10,
          'mountain-climber': '30s',
        }),
      ),
      level(
        'hollow and crawl',
        light.sets(3, {
          'hollow-hold': '25s',
          'bear-crawl': '30s',
          'star-plank': '20s',
          'prone-swimmer': 10,
        }),
      ),
      level(
        'carries',
        light.circuit(4, {
          'suitcase-carry': '40s',
          'hollow-hold': '30s',
          'adductor-plank': '20s',
          'bear-crawl': '40s',
          'back-extension': 12,
        }),
      ),
    ],
  },
  {
    ...light.frame,
    id: 'strength-shoulders',
    name: 'Swimmer’s shoulders',
    phases: ['base', 'build'],
    distances: ['sprint', 'olympic', 'half_ironman', 'full_ironman'],
    purpose: 'Strengthens the pull and the small muscles that keep a swimming shoulder centred.',
    feel: 'A warm ache around the shoulder blades. Pinching at the front means stop.',
    tip: 'Choose a band light enough to pause at the end of each repetition.',
    mistake: 'Shrugging, so that the neck does the work.',
    levels: [
      level(
        'band row and rotation',
        light.sets(2, { 'band-row': 12, 'band-rotation': 12, 'band-pull-apart': 12, 'blade-push-up': 10 }),
      ),
      level(
        'face pull and Y raise',
        light.sets(3, { 'band-row': 12, 'face-pull': 12, 'prone-y': 8, 'incline-push-up': 10 }),
      ),
      level(
        'dry-land pulling',
        light.circuit(4, { 'band-swim-pull': '45s', 'band-rotation': 12, 'push-up': 8, 'prone-swimmer': 10 }),
      ),
      level(
        'lowering pull-ups',
        brisk.sets(3, {
          'slow-pull-down': 4,
          'band-swim-pull': 20,
          'push-up': 10,
          'face-pull': 15,
          'band-rotation': 12,
        }),
      ),
      level(
        'pull-ups',
        brisk.sets(4, { 'pull-up': 5, 'band-swim-pull': 25, 'pike-push-up': 8 }),
        light.sets(2, { 'face-pull': 15, 'band-rotation': 15 }),
      ),
    ],
  },
]
