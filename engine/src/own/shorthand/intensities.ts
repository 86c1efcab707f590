import type { SingleStep, Sport, Zone } from '../../records'

/** What a word or a figure says about how a step is done. */
export interface Intensity extends Partial<
  Pick<SingleStep, 'zone' | 'percent' | 'byEffort' | 'goalPace' | 'target'>
> {
  /** Of several in one step, the most exact sets the zone: "easy pull" is easy, and "hard, 250 W" is 250 W. */
  exactness: number
  /** `break` is always a break, `gentle` is one beside harder work, and `preparation` leads up to a main set. */
  use?: 'break' | 'walk' | 'gentle' | 'preparation'
  /** It shifts a named pace, as in "105% MP", whose range then no longer holds. */
  isRelative?: true
  /** Standing still, as opposed to a moving recovery. */
  isStill?: true
  /** Its length as a share of the effort's, for a break that states none: "jog back", "equal recovery". */
  share?: number
  /** Such a break is a time even after a distance: "equal time", "full recovery". */
  isTimed?: true
  /** The race whose pace it is, in metres. */
  raceM?: number
}

export const EXACTNESS = { manner: 0, feel: 1, name: 2, figure: 3 }

type Table = Record<string, Intensity>
type More = Partial<Intensity>

const manner = (more: More = {}): Intensity => ({ exactness: EXACTNESS.manner, ...more })
const feel = (zone: Zone, more: More = {}): Intensity => ({ exactness: EXACTNESS.feel, zone, ...more })
const named = (zone: Zone, more: More = {}): Intensity => ({ exactness: EXACTNESS.name, zone, ...more })
const race = (raceM: number): Intensity => ({ exactness: EXACTNESS.name, raceM })

const BY_EFFORT: More = { byEffort: true }
const PREPARES: More = { byEffort: true, use: 'preparation' }
const GENTLE: More = { use: 'gentle' }
const BREAK: More = { use: 'break', zone: 1 }

export const MOVING_BREAK = manner(BREAK)
export const STILL_BREAK = manner({ ...BREAK, isStill: true })

const BREAKS: Table = {
  'rest|rests|resting|ri|rbi|rest interval|sr|break|breaks|pause|standing|static|stand|stationary|passive':
    STILL_BREAK,
  'recovery|recoveries|recover|rec|recs|recov|recovs|rcv|reco|recup|breather|active recovery': MOVING_BREAK,
}

const ENDURANCE: Table = {
  ...BREAKS,
  'easy|ez|easily|gentle|gently|slow|slowly|light|conversational|loosen|loose|chill|chatty|shakeout|shake out':
    feel(2, GENTLE),
  'very easy|super easy|really easy|v easy|recovery pace|recovery effort': named(1, GENTLE),
  'endurance|aerobic|base|ga|general aerobic': feel(2),
  'relaxed|smooth|comfortable|long': manner(),
  'steady|moderate|mod|medium|brisk|firm|steady state': feel(3),
  'strong|comfortably hard|controlled|solid': feel(4),
  'hard|fast|quick|quicker|faster|harder|surge|surges|best average|best avg|best effort': feel(4, BY_EFFORT),
  'very hard|very fast|really hard|anaerobic|attack|attacks': feel(5, BY_EFFORT),
  'max|maximal|maximum|all out|allout|flat out|full gas|full out|sprint|sprints|sprinting|afap': named(
    5,
    BY_EFFORT,
  ),
  'threshold|thresh|thr|lt|lt 2|lactate threshold|lthr': named(4),
  'tt|time trial': named(5, BY_EFFORT),
  'sub threshold|subthreshold|sub t|lt 1': named(3),
  'vo 2|vo 2 max|v 02|v 02 max|vvo 2|vvo 2 max|vo 2 s|vo 2 pace': named(5),
  'race pace|goal pace|race effort|rp|gp|target pace|race power|race watts|race intensity': {
    exactness: EXACTNESS.name,
    goalPace: true,
  },
  'effort|efforts|work|interval|intervals|fartlek': manner(),
  'progression|progressive|negative split|neg split': manner(),
  'build|builds|building|build up|build ups|ramp|ramp up': manner({ use: 'preparation' }),
  'drill|drills|technique': manner({ ...PREPARES, zone: 2 }),
  'equal|same|equal distance|same distance': manner({ ...BREAK, share: 1 }),
  'equal time|same time': manner({ ...BREAK, share: 1, isTimed: true }),
  'half distance|half the distance': manner({ ...BREAK, share: 0.5 }),
  'half time|half the time': manner({ ...BREAK, share: 0.5, isTimed: true }),
  'full recovery|full recoveries|full rec|complete recovery': manner({ ...BREAK, isTimed: true }),
  'full rest|complete rest': manner({ ...BREAK, isStill: true, isTimed: true }),
}

const ON_LAND: Table = {
  ...ENDURANCE,
  'hill|hills|uphill|up hill|climb|climbs|climbing|downhill|stairs': manner({ ...BY_EFFORT, zone: 4 }),
  'float|floats': feel(2, { use: 'break' }),
}

/** Race paces of a triathlon, by the leg's zone. */
const triathlon = (full: Zone, half: Zone, short: Zone): Table => ({
  'ironman|im pace|im effort|im power|im watts|im race pace|full distance pace': named(full),
  '70.3|half ironman|him|half im|middle distance pace': named(half),
  'olympic|oly|sprint tri|sprint race pace|sprint distance': named(short),
})

const RUN: Table = {
  ...ON_LAND,
  ...triathlon(2, 3, 4),
  'jog|jogs|jogging|jogged|footing|jg|j|trot|shuffle|recovery run': feel(1, GENTLE),
  'walk|walks|walking': named(1, { ...BY_EFFORT, use: 'walk' }),
  'jog back|jog down|jog back down|jogback|jogdown|jog the downhill|jogging back|jogging down|jog to the bottom':
    manner({ ...BREAK, share: 1.5 }),
  'walk back|walk down|walk back down|walkback|walking back|walking down': manner({
    ...BREAK,
    ...BY_EFFORT,
    share: 2,
  }),
  'sprint float sprint|fast float fast|flying': named(5, BY_EFFORT),
  'run|running|lsr|lsd|lr': manner(),
  'stride|strides|striders|accelerations|run throughs': named(4, PREPARES),
  'pickup|pickups|pick up|pick ups': feel(4, BY_EFFORT),
  'tempo|t|cruise': named(4),
  'e|l': named(2, GENTLE),
  'cv|critical velocity': named(4, { percent: [101, 104] }),
  'i|interval pace': named(5, { percent: [105, 110] }),
  'r pace|rep pace|repetition pace': race(1609),
  'mp|gmp|mrp|marathon|mara': race(42_195),
  'hmp|hm|half marathon|half mara|half pace|half effort|1 / 2 marathon': race(21_097.5),
}

const BIKE: Table = {
  ...ON_LAND,
  ...triathlon(2, 3, 4),
  'spin|spinning|soft pedal|soft pedalling|soft pedaling': manner({ ...GENTLE, zone: 1 }),
  'recovery ride|recovery spin ride': named(1, GENTLE),
  'roll down|roll back|roll back down|descend|spin down|spin back down|coast down': manner({
    ...BREAK,
    share: 1,
  }),
  'ride|riding|seated|standing|out of the saddle|aero': manner(),
  'big gear|low cadence|overgear|over gear|torque': manner({ ...BY_EFFORT, zone: 3 }),
  'high cadence|fast pedal|fast legs|spin up|spin ups|spinups|single leg|one leg|openers': named(2, PREPARES),
  tempo: named(3, { percent: [76, 86] }),
  'sweet spot|sweetspot|ss|sst': named(3, { percent: [88, 93] }),
  'tt|time trial': named(4, BY_EFFORT),
  ftp: named(4, { percent: [97, 103] }),
  under: feel(4, { percent: [91, 95] }),
  over: feel(4, { percent: [101, 105] }),
  'over under|over unders|over / under|over / unders|under over|under overs': feel(4),
}

const SWIM: Table = {
  ...ENDURANCE,
  ...triathlon(2, 3, 4),
  'swim|free|freestyle|fr|fs|fc|f / c|crawl|front crawl|pull|paddles|buoy|fins|snorkel|band|continuous|straight':
    manner(),
  'back|backstroke|bk|breast|breaststroke|br|fly|butterfly|im|medley|stroke': manner(BY_EFFORT),
  'tread water|treading water': STILL_BREAK,
  'choice|mixed': manner(PREPARES),
  'kick|kicking|scull|sculling|catch up|catchup|single arm|fist|fists': manner({ ...PREPARES, zone: 2 }),
  'css|t pace|critical swim speed': named(4),
  'tempo|cruise': named(3),
  'descend|desc|descending': manner({ ...BY_EFFORT, zone: 3 }),
}

/** Each key is a list of spellings. */
export const INTENSITIES: Record<Sport, Table> = {
  run: RUN,
  bike: BIKE,
  swim: SWIM,
  strength: BREAKS,
  mobility: BREAKS,
}
