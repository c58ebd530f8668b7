import type { Capabilities } from '@cranny/api-client';

import {
  attachPhoto,
  disconnect,
  failNextMessage,
  identifyPhoto,
  openChat,
  pressControl,
  sendMessage,
  suspendRequests,
  typeMessage,
  waitForText,
} from '../steps';
import { addNetworkStates, type Scene } from './scene';

const LONG_TEXT =
  'We moved into an old flat three weeks ago, and every night when I switch on the bathroom light ' +
  'small silver insects with three tails run under the skirting board. Are they dangerous?';
const HOSTED_CAPABILITIES: Capabilities = {
  hasHostedModel: true,
  transcriptionLanguages: [],
  hostedTranscriptionLanguages: ['en', 'de'],
};
const openCamera = pressControl((strings) => strings.home.identify.camera);
const startDictation = pressControl((strings) => strings.home.identify.voice);

export const advisorScenes: Scene[] = [
  ...addNetworkStates({ name: 'home', path: '/', pageCount: 3 }),
  { name: 'home-empty', path: '/', user: 'guest' },
  { name: 'crash', path: '/appointments', responses: { '/appointments': { items: [null] } } },
  ...addNetworkStates({
    name: 'chat',
    path: ({ silverfish }) => `/chat/${silverfish.conversationId}`,
    pageCount: 3,
  }),
  { name: 'chat-empty', path: '/', steps: [openChat] },
  { name: 'chat-question', path: ({ question }) => `/chat/${question.id}`, pageCount: 2 },
  { name: 'chat-protected', path: ({ hornet }) => `/chat/${hornet.conversationId}` },
  { name: 'chat-emergency', path: ({ emergency }) => `/chat/${emergency.id}` },
  { name: 'chat-long-draft', path: '/', steps: [openChat, typeMessage(LONG_TEXT)] },
  {
    name: 'chat-long-message',
    path: '/',
    user: 'newGuest',
    steps: [openChat, ...sendMessage(LONG_TEXT)],
  },
  {
    name: 'chat-thinking',
    path: '/',
    user: 'newGuest',
    steps: [openChat, suspendRequests('**/messages'), ...sendMessage('Lepisma?')],
    hasPendingRequest: true,
  },
  { name: 'chat-photo-result', path: '/', user: 'newGuest', steps: identifyPhoto },
  { name: 'chat-photo-tips', path: '/', steps: [openCamera] },
  { name: 'chat-photo-draft', path: '/', steps: [openChat, attachPhoto] },
  { name: 'chat-camera-denied', path: '/', deniedPermission: 'camera', steps: [openCamera] },
  { name: 'chat-recording', path: '/', steps: [startDictation] },
  {
    name: 'chat-recording-any-language',
    path: '/',
    responses: {
      '/capabilities': { ...HOSTED_CAPABILITIES, transcriptionLanguages: ['en', 'de'] },
    },
    steps: [startDictation],
  },
  {
    name: 'chat-consent',
    path: '/',
    responses: { '/capabilities': HOSTED_CAPABILITIES },
    steps: [openChat],
  },
  {
    name: 'chat-dictation-consent',
    path: '/',
    responses: { '/capabilities': HOSTED_CAPABILITIES },
    steps: [startDictation],
  },
  {
    name: 'chat-microphone-denied',
    path: '/',
    deniedPermission: 'microphone',
    steps: [startDictation],
  },
  { name: 'chat-queued', path: '/', steps: [openChat, disconnect, ...sendMessage('Lepisma?')] },
  {
    name: 'chat-failed',
    path: '/',
    user: 'newGuest',
    steps: [
      openChat,
      failNextMessage,
      ...sendMessage('Lepisma?'),
      waitForText((strings) => strings.chat.delivery.failedTitle),
    ],
  },
  {
    name: 'emergency-numbers',
    path: '/',
    user: 'guest',
    steps: [openChat, pressControl((strings) => strings.emergency.title)],
  },
];
