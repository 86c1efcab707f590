import FitParser from 'fit-file-parser'
import { getFitSportName, getFitSubSportName } from 'fit-file-parser/profile'
import { fitTimestampToUnixMilliseconds, readFitMessages, readFitUnsignedField } from 'fit-file-parser/raw'
import type { FitRawMessage } from 'fit-file-parser/raw'
import { FitBaseType } from 'fit-file-parser/encoder'
import { Refusal } from '@coach/engine/records'
import { LARGEST_DECODED_FIT_BYTES, MEGABYTE } from '../limits'
import { CUT_OFF } from '../recording'

/** The fields read here. The parser gives instants as dates, and an unknown sport as its number. */
export interface Message {
  type?: string | number
  sport?: string | number
  sub_sport?: string | number
  timestamp?: Date
  start_time?: Date
  total_timer_time?: number
  total_elapsed_time?: number
  total_distance?: number
  avg_heart_rate?: number
  avg_power?: number
  intensity?: string | number
  swim_stroke?: string | number
  local_timestamp?: Date
  position_lat?: number
  position_long?: number
  altitude?: number
  enhanced_altitude?: number
  distance?: number
  heart_rate?: number
  power?: number
}
export type Messages = Partial<
  Record<'file_id' | 'activity' | 'session' | 'lap' | 'record' | 'sport', Message[]>
>

const MESSAGE = { fileId: 0, session: 18 }
const SESSION = { start: 2, sport: 5, subSport: 6, timerMs: 8, distanceCm: 9, avgHr: 16 }
const FILE_TYPE = 0
const ACTIVITY_FILE = 4

function unsigned({ fields, littleEndian }: FitRawMessage, number: number, size: 1 | 4): number | undefined {
  const field = fields.find(({ fieldNumber }) => fieldNumber === number)
  return readFitUnsignedField(field, size === 1 ? FitBaseType.Uint8 : FitBaseType.Uint32, size, littleEndian)
}

function sessionOf(message: FitRawMessage): Message {
  const [start, timerMs, distanceCm] = [SESSION.start, SESSION.timerMs, SESSION.distanceCm].map((number) =>
    unsigned(message, number, 4),
  )
  const sport = unsigned(message, SESSION.sport, 1)
  return {
    sport: getFitSportName(sport) ?? sport,
    sub_sport: getFitSubSportName(unsigned(message, SESSION.subSport, 1)) ?? undefined,
    start_time: start === undefined ? undefined : new Date(fitTimestampToUnixMilliseconds(start)),
    total_timer_time: timerMs && timerMs / 1000,
    total_distance: distanceCm && distanceCm / 100,
    avg_heart_rate: unsigned(message, SESSION.avgHr, 1),
  }
}

/** An activity's sessions, without its track. The library's raw reader takes only single, strictly valid files. */
function sessionsOnly(bytes: Buffer): Message[] {
  try {
    const [fileId, ...sessions] = readFitMessages(bytes, { messageNumbers: Object.values(MESSAGE) }).messages
    const isActivity =
      fileId?.globalMessageNumber === MESSAGE.fileId && unsigned(fileId, FILE_TYPE, 1) === ACTIVITY_FILE
    return isActivity ? sessions.map(sessionOf) : []
  } catch {
    return []
  }
}

/** The messages of each FIT file chained in these bytes. Checksums are checked. */
export async function decode(bytes: Buffer): Promise<Messages[]> {
  if (bytes.length > LARGEST_DECODED_FIT_BYTES) {
    const session = sessionsOnly(bytes)
    if (session.length > 0) return [{ session }]
    const size = `${LARGEST_DECODED_FIT_BYTES / MEGABYTE} MB`
    throw new Refusal(
      `Of a FIT file over ${size} only the totals are read, and here they are missing or damaged.`,
    )
  }
  const files = await new FitParser({ force: false })
    .parseFilesAsync(bytes as Buffer<ArrayBuffer>)
    .catch(() => {
      throw new Refusal(CUT_OFF)
    })
  return files.map(({ messages }) => messages as Messages)
}
