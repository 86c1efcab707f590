const handlers: (() => boolean | null | undefined)[] = []

/** Android's back button: the newest handler is asked first. False means that the app would close. */
export const pressBack = () => [...handlers].reverse().some((handler) => handler())

export default {
  exitApp() {},
  addEventListener(_event, handler) {
    handlers.push(handler)
    return {
      remove: () => void (handlers.includes(handler) && handlers.splice(handlers.indexOf(handler), 1)),
    }
  },
}
