import { ownTemplateId } from '@coach/engine/own'
import type { OwnDraft } from '@coach/engine/records'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useChange, useToast } from '../../../components'
import { useWrite } from '../../../store/hooks'
import type { EditorParams } from './draft'

/** Saves a draft and leaves the editor, or gives the reason why it can't be saved. */
export function useSave(
  params: EditorParams,
  editedId: string | undefined,
): (draft: OwnDraft) => string | null {
  const navigation = useNavigation()
  const write = useWrite()
  const change = useChange()
  const toast = useToast()
  const { sessionId, date } = params ?? {}
  const leave = (action: ReturnType<typeof StackActions.pop | typeof StackActions.replace>) => {
    const saved = { ...action, isSaved: true }
    navigation.dispatch(saved)
  }
  return (draft) => {
    const result = editedId
      ? write('templateEdited', { ...draft, templateId: editedId })
      : write('templateAdded', draft)
    if (!result.ok) return result.message
    const templateId = editedId ?? ownTemplateId(result.id)
    leave(
      editedId || sessionId
        ? StackActions.pop()
        : StackActions.replace('Template', { templateId, ...(date && { date }) }),
    )
    if (!sessionId) toast('Saved in your library')
    else change('sessionSwapped', { sessionId, templateId }, 'Changed, and saved in your library')
    return null
  }
}
