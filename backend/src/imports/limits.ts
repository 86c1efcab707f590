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

/** A refusal that ends the reading of the whole upload, and not only of one file inside it. */
export class OverLimit extends Refusal {}

export const TOO_LARGE = `This file is over the limit of ${MOST_FILE_BYTES / MEGABYTE} MB.`
