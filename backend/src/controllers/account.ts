import { COLLECTION_NAMES, loginSchema, newPasswordSchema, Refusal } from '@coach/engine/records'
import { z } from 'zod'
import { replacePassword } from '../athletes/accounts'
import { signedOut } from '../http/errors'
import { route } from '../http/route'
import { isPasswordRight, refuseCommonPassword } from '../security/passwords'
import { deleteAthlete, findCredentials } from '../storage/athletes'
import { allRecordsAsJson } from '../storage/records'
import { summaryOf, TABLE_OF } from '../storage/rows'
import { loadState } from '../storage/states'

export const changePassword = route({
  method: 'POST',
  path: '/account/password',
  summary: 'Change the password, and sign out every other device',
  checksPassword: true,
  body: z.object({ currentPassword: loginSchema.shape.password, newPassword: newPasswordSchema }),
  async handle({ services, athleteId, caller, body }) {
    const account = await findCredentials(services.database.db, 'id', athleteId)
    if (
      !(await isPasswordRight(body.currentPassword, account?.passwordHash, services.settings.passwordCost))
    ) {
      throw new Refusal('That is not your current password.', 'invalid', 'currentPassword')
    }
    await refuseCommonPassword(body.newPassword, 'newPassword')
    await replacePassword(services, athleteId, body.newPassword, caller?.signInId)
    return {}
  },
})

export const exportAccount = route({
  method: 'GET',
  path: '/account/export',
  summary: "Download all of the athlete's data, with its whole history",
  perMinute: 6,
  async handle(call) {
    const { athleteId, reply } = call
    const { clock } = await call.read()
    const json = await call.services.database.snapshot(async (transaction) => {
      const { db } = transaction
      const stored = await loadState(transaction, athleteId)
      if (!stored) throw signedOut()
      const { writeIds, stamps, asOf, ...summary } = summaryOf(stored.state)
      // The records are stored as JSON, so years of them are joined as text, never parsed.
      const parts = [JSON.stringify({ exportedAt: clock.now, ...summary }).slice(1, -1)]
      parts.push(`"pastGoals":${await allRecordsAsJson(db, athleteId, 'past_goals')}`)
      for (const name of COLLECTION_NAMES)
        parts.push(`"${name}":${await allRecordsAsJson(db, athleteId, TABLE_OF[name])}`)
      return `{${parts.join(',\n')}}\n`
    })
    reply.type('application/json; charset=utf-8')
    reply.header('content-disposition', `attachment; filename="training-data-${clock.today}.json"`)
    return Buffer.from(json)
  },
})

export const deleteAccount = route({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account with all its data, tokens and keys',
  async handle({ services: { database, athletes }, athleteId }) {
    await database.write(({ db }) => deleteAthlete(db, athleteId))
    athletes.forget(athleteId)
    await database.scrub()
    return {}
  },
})
