import type { ActivitySport } from '@coach/engine/records'

/** Patterns for whole words, in lower case and without accents. They follow the titles that platforms give. */
const WORDS: Record<ActivitySport, string> = {
  run: String.raw`(trail|park)?run(ning)? jog(ging|gen)? treadmill (morgen|mittags|abend|nacht|dauer|wald|berg|trail)?lauf(en|band)?
    hardlo(pen|op) (ochtend|middag|lunch|avond|nacht|duur)loop course.a.pied footing carrera corrida correr corsa
    lopning loprunda løb(etur)? løp(ing|etur) juoksu bieg(anie)? beh kosu (за)?бег пробежка`,
  bike: String.raw`bik(e|ing) (race|mountain|gravel)bike (touring|bi)?cycl(e|ing) ride mtb spin(ning)? radfahr(en|t) radtour rennrad
    fahrrad\p{L}* fiets(en|rit|tocht) (ochtend|middag|lunch|avond|nacht)rit wielrennen velo cyclisme vtt ciclismo
    ciclista bici(cleta|cletta)? pedala[dt]a cykling (cykel|sykkel)tur sykling pyoraily rower(ze)? kolarstwo
    cyklistika bisiklet вело\p{L}+`,
  swim: String.raw`swim(ming)? \p{L}*schwimm(en|einheit) zwem(men|sessie) natation natacion natacao nuot(o|ata) simning
    svømming svømning uinti pływanie plavani yuzme плавание заплыв`,
  strength: String.raw`strength weights? weightlifting crossfit kra(f|ch)ttraining musculation fuerza`,
  mobility: String.raw`mobility yoga pilates stretch(ing)? flexibility`,
  other: String.raw`walk(ing)? hik(e|ing) ski(ing)? row(ing)? e.?bik(e|ing) e.(mountain|mtb) motor\p{L}* horse\p{L}*
    spaziergang wander(n|ung) gehen \p{L}*wandel(en|ing) marche randonnee caminata camminata caminhada`,
}

/** In scripts that put no spaces between words. */
const UNSPACED: Partial<Record<ActivitySport, string>> = {
  run: '(?<![ァ-ー])ラン(?![ァ-ー]) ランニング ジョギング 跑步 [晨夜]跑 달리기 러닝',
  bike: '(?<![ァ-ー])ライド サイクリング 骑行 騎行 라이딩 사이클',
  swim: 'スイム 水泳 游泳 수영',
}

const anyOf = (patterns: string): string => patterns.split(/\s+/).join('|')

const PATTERNS = (Object.keys(WORDS) as ActivitySport[]).map((sport) => {
  const words = `(?:^| )(?:${anyOf(WORDS[sport])})(?: |$)`
  const unspaced = UNSPACED[sport]
  return { sport, pattern: new RegExp(unspaced ? `${words}|${anyOf(unspaced)}` : words, 'u') }
})

function sportsIn(text: string): ActivitySport[] {
  const words = text
    .slice(0, 200)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z])/g, '$1$3 $2$4')
    .toLowerCase()
    .replace(/\P{L}+/gu, ' ')
  return PATTERNS.filter(({ pattern }) => pattern.test(words)).map(({ sport }) => sport)
}

/**
 * The sport in the first of these types or titles that names any, such as "VirtualRide" or "Lauf am Morgen".
 * "Ride to parkrun" tells nothing, so that a ride is never taken for a run and fed to the forecast.
 */
export function sportNamed(...texts: string[]): ActivitySport | undefined {
  const sports = texts.map(sportsIn).find(({ length }) => length > 0) ?? []
  if (sports.includes('other')) return 'other'
  return sports.length === 1 ? sports[0] : undefined
}
