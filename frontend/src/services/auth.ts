import type { AxiosInstance } from 'axios'
import type { Tokens } from './credentials'

export async function requestTokens(
  api: AxiosInstance,
  route: 'login' | 'register',
  body: object,
): Promise<Tokens> {
  const { token, refreshToken } = (await api.post<Tokens>(`/auth/${route}`, body, { account: null })).data
  return { token, refreshToken }
}

export async function endTokens(api: AxiosInstance, { refreshToken }: Tokens): Promise<void> {
  await api.post('/auth/logout', { refreshToken }, { account: null })
}
