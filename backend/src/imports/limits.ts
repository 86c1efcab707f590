import { Refusal } from '@coach/engine/records'

export const MEGABYTE = 1024 * 1024

/** One uploaded file, and one file inside an archive once unpacked. */
export const MOST_FILE_BYTES = 50 * MEGABYTE
/** Everything unpacked from one uploaded file. */
export const MOST_UNPACKED_BYTES = 250 * MEGABYTE
export const MOST_FILES = 50
export const MOST_REQUEST_BYTES = 250 * MEGABYTE
export const MOST_JSON_BYTES = 2 * MEGABYTE
export const MOST_ENTRIES = 20_000
/** Garmin's export is a zip of zips, and Strava's a zip of gzipped files. */
export const DEEPEST_ARCHIVE = 3
export const DEEPEST_XML = 50
/** From one uploaded file or one JSON body. */
export const MOST_ACTIVITIES = 5000
export const LONGEST_READ_SEC = 120
/** Decoding takes some 25 times a FIT file's size in memory. Of a larger one, days long, only the totals are read. */
export const LARGEST_DECODED_FIT_BYTES = 6 * MEGABYTE
/** One athlete's imports take turns, and this many may wait. */
export const MOST_WAITING_FOR_ATHLETE = 30
/** Athletes whose imports are under way, each with one file on disk, and those who may wait for a place. */
export const MOST_AT_ONCE = 16
export const MOST_WAITING = 200
/** From a client that is sending a file. */
export const LONGEST_SILENCE_SEC = 30

/** A refusal that ends the reading of the whole upload, and not only of one file inside it. */
export class OverLimit extends Refusal {}

export const TOO_LARGE = `This file is over the limit of ${MOST_FILE_BYTES / MEGABYTE} MB.`
