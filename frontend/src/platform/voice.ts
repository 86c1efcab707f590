import * as Speech from 'expo-speech'

/** Says the words in place of any that are still being said. */
export function say(words: string): void {
  // In an audio session of its own, iOS turns the athlete's music down for the words and up again.
  const speak = (): void => Speech.speak(words, { language: 'en', useApplicationAudioSession: false })
  Speech.stop().then(speak).catch(ignore)
}

export function hush(): void {
  Speech.stop().catch(ignore)
}

/** A device without a voice still has the screen and the buzz. */
function ignore(): void {}
