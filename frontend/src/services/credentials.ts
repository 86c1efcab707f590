export interface KeyValueStore {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface Tokens {
  token: string
  refreshToken: string
}

export interface SignIn extends Tokens {
  userId: string
}

export const CREDENTIALS_KEY = 'coach.credentials.v1'

/** Who is signed in. The secure store has the last word, since browser tabs share it. */
export class Credentials {
  current: SignIn | null = null
  /** Called when the server has refused to renew the sign-in. */
  onEnded: (isAccountDeleted: boolean) => void = () => {}
  /** Set while the secure store lags behind `current`, because it refused a write. */
  private isUnsaved = false

  constructor(private readonly secureStore: KeyValueStore) {}

  /** Takes over what is stored. A read that fails changes nothing. */
  async reload(): Promise<SignIn | null> {
    const before = this.current
    try {
      const text = await this.secureStore.getItem(CREDENTIALS_KEY)
      if (this.current === before && !this.isUnsaved)
        this.current = text ? (JSON.parse(text) as SignIn) : null
    } catch {
      // A locked keychain is no reason to sign anyone out.
    }
    return this.current
  }

  async set(signIn: SignIn | null): Promise<void> {
    this.current = signIn
    this.isUnsaved = true
    try {
      if (signIn) await this.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(signIn))
      else await this.secureStore.removeItem(CREDENTIALS_KEY)
      this.isUnsaved = false
    } catch {
      // The sign-in holds until the app closes.
    }
  }

  async end(isAccountDeleted: boolean): Promise<void> {
    const cleared = this.set(null)
    this.onEnded(isAccountDeleted)
    await cleared
  }
}
