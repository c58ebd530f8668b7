import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

export type ChatParams = {
  /** The input that opens with the screen. */
  input?: 'camera' | 'text' | 'voice';
  /** Prefills an empty composer. */
  text?: string;
};

/** Opens an empty chat. The server learns of the conversation with its first message. */
export function openNewChat(params: ChatParams = {}): void {
  router.push({ pathname: '/chat/[id]', params: { id: randomUUID(), ...params } });
}

/** Goes back, or to Home when a link or a notification opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
