import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { resetWithUserData } from './userData';

/** The unsent message, which outlives the Chat screen and a sign-in after a 401. */
export const useChatDraftStore = create(() => ({ text: '', clientId: null }));

resetWithUserData(useChatDraftStore);

/** `clientId` changes only with the text, so the server stores a resent draft once. */
export function setDraftText(text) {
  useChatDraftStore.setState({ text, clientId: randomUUID() });
}

/** Clears the draft, unless it was edited after the one with `clientId` was sent. */
export function clearSentDraft(clientId) {
  if (useChatDraftStore.getState().clientId === clientId) setDraftText('');
}
