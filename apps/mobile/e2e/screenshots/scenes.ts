import type { PermissionName } from '../../dev/storageKeys';
import type { Seed } from './seed';
import {
  addToCart,
  attachPhoto,
  disconnect,
  failNextMessage,
  fill,
  fillCheckout,
  openCart,
  openChat,
  openCheckout,
  press,
  requestCode,
  sendMessage,
  submitCheckout,
  waitForText,
  type Step,
} from './steps';

const NETWORK_STATES = ['loading', 'error', 'offline'] as const;

export type Scene = {
  name: string;
  path: string | ((records: Seed['records']) => string);
  /** The default is the member. */
  user?: keyof Seed['tokens'];
  /** Applies to every API request, from a start with an empty cache. */
  network?: (typeof NETWORK_STATES)[number];
  deniedPermission?: PermissionName;
  steps?: Step[];
  /** The maximum number of screenfuls to capture of scrolling content. */
  pageCount?: number;
};

/** The scene, followed by its loading, error and offline states. */
function addNetworkStates(scene: Scene): Scene[] {
  const { name, path } = scene;
  return [
    scene,
    ...NETWORK_STATES.map((network) => ({ name: `${name}-${network}`, path, network })),
  ];
}

const PRODUCT_PATH = '/product/cedar-repellent';
const UNMATCHED_QUERY = 'xyzzy';

const openIdentifications = press((strings) => strings.history.tabs.identifications, 'tab');
const openOrders = press((strings) => strings.history.tabs.orders, 'tab');
const openCamera = press((strings) => strings.home.identify.camera);
const startDictation = press((strings) => strings.home.identify.voice);

const advisorScenes: Scene[] = [
  ...addNetworkStates({ name: 'home', path: '/', pageCount: 3 }),
  { name: 'home-empty', path: '/', user: 'guest' },
  ...addNetworkStates({
    name: 'chat',
    path: ({ silverfish }) => `/chat/${silverfish.conversationId}`,
  }),
  { name: 'chat-empty', path: '/', steps: [openChat] },
  { name: 'chat-question', path: ({ question }) => `/chat/${question.id}` },
  { name: 'chat-protected', path: ({ hornet }) => `/chat/${hornet.conversationId}` },
  { name: 'chat-emergency', path: ({ emergency }) => `/chat/${emergency.id}` },
  { name: 'chat-photo-tips', path: '/', steps: [openCamera] },
  { name: 'chat-photo-draft', path: '/', steps: [openChat, attachPhoto] },
  { name: 'chat-camera-denied', path: '/', deniedPermission: 'camera', steps: [openCamera] },
  { name: 'chat-recording', path: '/', steps: [startDictation] },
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
    steps: [openChat, press((strings) => strings.emergency.title)],
  },
];

const planScenes: Scene[] = [
  ...addNetworkStates({ name: 'plan', path: ({ moth }) => `/result/${moth.id}`, pageCount: 6 }),
  { name: 'plan-protected', path: ({ hornet }) => `/result/${hornet.id}`, pageCount: 2 },
  { name: 'plan-deleted', path: ({ moth }) => `/result/${moth.id}`, user: 'guest' },
  {
    name: 'plan-count',
    path: ({ moth }) => `/result/${moth.id}`,
    steps: [press((strings) => strings.plan.followUp.log.trap)],
  },
  {
    name: 'plan-correction',
    path: ({ moth }) => `/result/${moth.id}`,
    steps: [press((strings) => strings.plan.correction.open)],
  },
  { name: 'household', path: '/household' },
];

const referenceScenes: Scene[] = [
  ...addNetworkStates({ name: 'pests', path: '/pests' }),
  {
    name: 'pests-empty',
    path: '/pests',
    steps: [fill((strings) => strings.pests.search.label, UNMATCHED_QUERY)],
  },
  ...addNetworkStates({ name: 'pest', path: '/pest/european-hornet', pageCount: 4 }),
  { name: 'pest-long-name', path: '/pest/brown-marmorated-stink-bug' },
  ...addNetworkStates({ name: 'guides', path: '/guides' }),
  {
    name: 'guides-ebooks',
    path: '/guides',
    steps: [press((strings) => strings.guides.tabs.ebook, 'tab')],
  },
  ...addNetworkStates({ name: 'article', path: '/article/bed-bug-check-after-travel' }),
  { name: 'ebook', path: '/article/bed-bug-handbook' },
];

const shopScenes: Scene[] = [
  ...addNetworkStates({ name: 'shop', path: '/shop' }),
  {
    name: 'shop-empty',
    path: '/shop',
    steps: [
      fill((strings) => strings.shop.search.label, UNMATCHED_QUERY),
      waitForText((strings) => strings.shop.noResults.title),
    ],
  },
  {
    name: 'shop-pest-filter',
    path: '/shop',
    steps: [press((strings) => strings.shop.filters.pest, 'radio')],
  },
  ...addNetworkStates({ name: 'product', path: PRODUCT_PATH, pageCount: 2 }),
  { name: 'product-added', path: PRODUCT_PATH, steps: [addToCart] },
  { name: 'cart', path: PRODUCT_PATH, steps: openCart },
  { name: 'cart-empty', path: '/cart' },
  { name: 'cart-offline', path: PRODUCT_PATH, steps: [...openCart, disconnect] },
  { name: 'checkout', path: PRODUCT_PATH, steps: openCheckout },
  {
    name: 'checkout-invalid',
    path: PRODUCT_PATH,
    user: 'guest',
    steps: [...openCheckout, submitCheckout],
  },
  {
    name: 'checkout-payment',
    path: PRODUCT_PATH,
    user: 'guest',
    steps: [...openCheckout, ...fillCheckout, submitCheckout],
  },
  ...addNetworkStates({
    name: 'order',
    path: ({ shippedOrderId }) => `/order/${shippedOrderId}`,
    pageCount: 2,
  }),
  { name: 'order-declined', path: ({ declinedOrderId }) => `/order/${declinedOrderId}` },
  { name: 'withdrawal', path: ({ shippedOrderId }) => `/withdraw?orderId=${shippedOrderId}` },
  { name: 'withdrawal-lookup', path: '/withdraw', user: 'guest' },
];

const accountScenes: Scene[] = [
  ...addNetworkStates({ name: 'history', path: '/history' }),
  { name: 'history-empty', path: '/history', user: 'guest' },
  { name: 'history-results', path: '/history', steps: [openIdentifications] },
  { name: 'history-results-empty', path: '/history', user: 'guest', steps: [openIdentifications] },
  { name: 'history-orders', path: '/history', steps: [openOrders] },
  { name: 'history-orders-empty', path: '/history', user: 'guest', steps: [openOrders] },
  ...addNetworkStates({ name: 'account', path: '/account', pageCount: 3 }),
  { name: 'account-guest', path: '/account', user: 'guest' },
  {
    name: 'account-notifications-denied',
    path: '/account',
    deniedPermission: 'notifications',
    pageCount: 2,
  },
  {
    name: 'account-sign-out',
    path: '/account',
    steps: [press((strings) => strings.account.signOut.action)],
  },
  { name: 'account-deletion', path: '/account/delete' },
  { name: 'profile', path: '/account/profile' },
  { name: 'country', path: '/account/country' },
  { name: 'addresses', path: '/account/addresses' },
  { name: 'addresses-empty', path: '/account/addresses', user: 'guest' },
  {
    name: 'address-form',
    path: '/account/addresses',
    steps: [press((strings) => strings.account.addresses.add)],
  },
  ...addNetworkStates({ name: 'appointments', path: '/appointments' }),
  { name: 'appointments-empty', path: '/appointments', user: 'guest' },
  { name: 'sign-in', path: '/sign-in', user: 'guest' },
  { name: 'sign-in-code', path: '/sign-in', user: 'guest', steps: [requestCode] },
  { name: 'legal', path: '/legal/privacy' },
  { name: 'not-found', path: '/unknown' },
];

export const scenes = [
  ...advisorScenes,
  ...planScenes,
  ...referenceScenes,
  ...shopScenes,
  ...accountScenes,
];
