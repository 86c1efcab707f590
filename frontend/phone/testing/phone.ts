import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, cleanupAsync, fireEvent, render } from '@testing-library/react-native/pure'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { createElement } from 'react'
import { AccessibilityInfo, Linking, Platform } from 'react-native'
import type { ReactTestInstance as Node } from 'react-test-renderer'
import { App } from '../../src/App'
import { QUEUE_PREFIX } from '../../src/store/queueStorage'
import { pressBack } from './backButton'
import { network } from './network'
import { accessFaults, isControl, nameOf, textsOnShow, viewsOnShow } from './screenReader'

const PATIENCE_MS = 20_000

/** A string matches any part of a text. */
type Match = string | RegExp
const matches = (text: string, match: Match) =>
  typeof match === 'string' ? text.includes(match) : match.test(text)

const stringsUnder = ({ children }: Node): string[] =>
  children.flatMap((child) =>
    typeof child === 'string' ? child : typeof child.type === 'string' ? [] : stringsUnder(child),
  )

/** A phone refuses a string outside a `Text`, even a space, where the test renderer and browsers draw it. */
const looseStrings = () =>
  viewsOnShow()
    .filter(({ type }) => type !== 'Text')
    .flatMap(stringsUnder)

/** Waits for `find` to give something, then checks that a phone can draw what is on show, and a screen reader use it. */
export async function until<Found>(find: () => Found | Promise<Found>, wanted = 'the condition') {
  const deadline = performance.now() + PATIENCE_MS
  for (;;) {
    const found = await find()
    if (found) {
      expect(looseStrings()).toEqual([])
      expect(accessFaults()).toEqual([])
      return found
    }
    if (performance.now() > deadline)
      throw new Error(`Waited for ${wanted}. On show: ${textsOnShow().join(' | ')}`)
    await new Promise((resolve) => setTimeout(resolve, 20))
  }
}

/** The real app on one phone. Controls are found by the name that a screen reader gets. */
export const phone = {
  async kill() {
    await cleanupAsync()
    network.kills++
  },

  /** Starts the app, or kills it and starts it again. Storage stays. */
  async launch(path?: string) {
    await phone.kill()
    jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `trainingcoach:/${path}` : null)
    render(createElement(App))
    await until(() => textsOnShow().length > 0, 'the first screen')
  },

  shows: (text: Match) => textsOnShow().some((shown) => matches(shown, text)),
  sees: (text: Match) => until(() => phone.shows(text), `the text ${text}`),

  announcements: (): string[] => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat(),
  hears: (text: Match) =>
    until(() => phone.announcements().find((said) => matches(said, text)), `an announcement of ${text}`),

  /** An enabled control. One with exactly this name comes before one whose name only holds it. */
  control(name: Match) {
    const isEnabled = ({ props }) => !props.accessibilityState?.disabled && !props.accessibilityState?.busy
    const find = () => {
      const named = viewsOnShow().filter((node) => isControl(node) && matches(nameOf(node), name))
      const exact = named.filter((node) => nameOf(node) === name)
      return (exact.length > 0 ? exact : named).find(isEnabled)
    }
    return until(find, `a control named ${name}`)
  },

  /** Presses a button, a row, a tab or a choice, or flips a switch. */
  async tap(name: Match) {
    const control = await phone.control(name)
    if (control.type.endsWith('Switch'))
      fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on))
    else fireEvent.press(control)
  },

  type: async (name: Match, text: string) => fireEvent.changeText(await phone.control(name), text),

  /** Picks an option of a `Select`, which iOS shows in a sheet. */
  async select(name: string, option: string) {
    if (Platform.OS === 'ios') await phone.tap(`${name}:`)
    const picker = await phone.control(name)
    const index = picker.props.items.findIndex(({ label }) => label === option)
    if (index < 0) throw new Error(`${name} has no option ${option}.`)
    fireEvent(picker, 'valueChange', picker.props.items[index].value, index)
    if (Platform.OS === 'ios') await phone.tap('Done')
  },

  /** Android's back button, which an open sheet gets first. False means that the app would close. */
  pressBack() {
    const [top] = viewsOnShow()
    let isHandled = true
    act(() => void (top.type === 'Modal' ? top.props.onRequestClose() : (isHandled = pressBack())))
    return isHandled
  },

  /** Airplane mode. The app is told, and so reads its clock and syncs. */
  setOffline(isOffline: boolean) {
    network.isOffline = isOffline
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: !isOffline })
  },

  queuedWrites: async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(QUEUE_PREFIX)),
  /** Waits until the server has taken or refused every queued write. */
  synced: () => until(async () => (await phone.queuedWrites()).length === 0, 'an empty queue'),

  /** Has the athlete choose these files, given as `{ name: content }`, when the file picker next opens. */
  willPick(files: Record<string, string | Uint8Array>) {
    const assets = Object.entries(files).map(([name, content]) => {
      const file = new File(Paths.cache, 'DocumentPicker', name)
      file.create({ overwrite: true, intermediates: true })
      file.write(content)
      return { name, uri: file.uri, size: content.length }
    })
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets })
  },

  /** The last file handed to the share sheet. */
  sharedFile: async () =>
    new File((await until(() => jest.mocked(shareAsync).mock.lastCall, 'the share sheet'))[0]),
}
