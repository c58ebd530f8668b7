import type { PermissionName } from '../../dev/storageKeys';
import { BUYER_EMAIL } from '../support/shop';
import type { Seed } from './seed';
import {
  abandonPayment,
  addToCart,
  attachPhoto,
  disconnect,
  failNextMessage,
  failRequests,
  fill,
  fillCheckout,
  openCart,
  openChat,
  openCheckout,
  payOrder,
  press,
  requestCode,
  sendMessage,
  submitCheckout,
  suspendRequests,
  typeMessage,
  unpublishLegalPages,
  waitForText,
  type Step,
} from './steps';

const NETWORK_STATES = ['loading', 'error', 'offline'] as const;

export type Scene = {
  name: string;
  path: string | ((records: Seed['records']) => string);
  /** The default is the member. A scene that changes data on the server needs a new guest. */
  user?: keyof Seed['tokens'] | 'newGuest';
  /** Applies to every API request, from a start with an empty cache. */
  network?: (typeof NETWORK_STATES)[number];
  deniedPermission?: PermissionName;
  steps?: Step[];
  /** The steps leave a request unanswered. */
  hasPendingRequest?: boolean;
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
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const LONG_TEXT =
  'We moved into an old flat three weeks ago, and every night when I switch on the bathroom light ' +
  'small silver insects with three tails run under the skirting board. Are they dangerous?';

const openIdentifications = press((strings) => strings.history.tabs.identifications, 'tab');
const openOrders = press((strings) => strings.history.tabs.orders, 'tab');
const openCamera = press((strings) => strings.home.identify.camera);
const startDictation = press((strings) => strings.home.identify.voice);

const identifyPhoto = [openChat, attachPhoto, ...sendMessage('Anthrenus verbasci')];
const placeOrder = [...openCheckout, ...fillCheckout, submitCheckout, payOrder];

const editHistory = press((strings) => strings.history.edit);

const advisorScenes: Scene[] = [
  ...addNetworkStates({ name: 'home', path: '/', pageCount: 3 }),
  { name: 'home-empty', path: '/', user: 'guest' },
  ...addNetworkStates({
    name: 'chat',
    path: ({ silverfish }) => `/chat/${silverfish.conversationId}`,
    pageCount: 3,
  }),
  { name: 'chat-empty', path: '/', steps: [openChat] },
  { name: 'chat-question', path: ({ question }) => `/chat/${question.id}` },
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
    steps: [openChat, press((strings) => strings.emergency.title)],
  },
];

const planScenes: Scene[] = [
  ...addNetworkStates({ name: 'plan', path: ({ moth }) => `/result/${moth.id}`, pageCount: 6 }),
  { name: 'plan-protected', path: ({ hornet }) => `/result/${hornet.id}`, pageCount: 2 },
  {
    name: 'plan-photo',
    path: '/',
    user: 'newGuest',
    steps: [...identifyPhoto, press((strings) => strings.chat.plan.open)],
  },
  {
    name: 'plan-reminders-denied',
    path: ({ moth }) => `/result/${moth.id}`,
    deniedPermission: 'notifications',
    steps: [press((strings) => strings.plan.reminders.title, 'switch')],
  },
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
  ...addNetworkStates({ name: 'household', path: '/household' }),
];

const referenceScenes: Scene[] = [
  ...addNetworkStates({ name: 'pests', path: '/pests' }),
  {
    name: 'pests-empty',
    path: '/pests',
    steps: [fill((strings) => strings.pests.search.label, UNMATCHED_QUERY)],
  },
  ...addNetworkStates({ name: 'pest', path: '/pest/european-hornet', pageCount: 4 }),
  {
    name: 'pest-zoom',
    path: '/pest/european-hornet',
    steps: [press((strings) => strings.common.enlarge)],
  },
  { name: 'pest-not-found', path: '/pest/unknown' },
  { name: 'pest-long-name', path: '/pest/brown-marmorated-stink-bug' },
  ...addNetworkStates({ name: 'guides', path: '/guides' }),
  {
    name: 'guides-ebooks',
    path: '/guides',
    steps: [press((strings) => strings.guides.tabs.ebook, 'tab')],
  },
  ...addNetworkStates({ name: 'article', path: '/article/bed-bug-check-after-travel' }),
  { name: 'article-not-found', path: '/article/unknown' },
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
  {
    name: 'product-shipping',
    path: PRODUCT_PATH,
    steps: [press((strings) => strings.shop.shippingLink)],
  },
  { name: 'product-not-found', path: '/product/unknown' },
  { name: 'product-added', path: PRODUCT_PATH, steps: [addToCart] },
  { name: 'cart', path: PRODUCT_PATH, steps: openCart },
  { name: 'cart-empty', path: '/cart' },
  {
    name: 'cart-loading',
    path: PRODUCT_PATH,
    steps: [suspendRequests('**/quote'), ...openCart],
    hasPendingRequest: true,
  },
  {
    name: 'cart-error',
    path: PRODUCT_PATH,
    steps: [failRequests('**/quote'), ...openCart, waitForText((strings) => strings.common.retry)],
  },
  {
    name: 'cart-unpaid-order',
    path: PRODUCT_PATH,
    user: 'newGuest',
    steps: [
      ...openCheckout,
      ...fillCheckout,
      submitCheckout,
      abandonPayment,
      (page) => page.goto('/cart'),
      waitForText((strings) => strings.cart.viewOrder),
    ],
  },
  { name: 'cart-offline', path: PRODUCT_PATH, steps: [...openCart, disconnect] },
  { name: 'checkout', path: PRODUCT_PATH, steps: openCheckout },
  {
    name: 'checkout-loading',
    path: PRODUCT_PATH,
    steps: [suspendRequests('**/shipping'), ...openCheckout],
    hasPendingRequest: true,
  },
  {
    name: 'checkout-error',
    path: PRODUCT_PATH,
    steps: [failRequests('**/shipping'), ...openCheckout],
  },
  {
    name: 'checkout-offline',
    path: PRODUCT_PATH,
    steps: [...openCheckout, waitForText((strings) => strings.checkout.address), disconnect],
  },
  { name: 'checkout-empty', path: '/checkout' },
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
  { name: 'order-confirmation', path: PRODUCT_PATH, user: 'newGuest', steps: placeOrder },
  { name: 'order-not-found', path: `/order/${UNKNOWN_ID}` },
  { name: 'order-declined', path: ({ declinedOrderId }) => `/order/${declinedOrderId}` },
  ...addNetworkStates({
    name: 'withdrawal',
    path: ({ shippedOrderId }) => `/withdraw?orderId=${shippedOrderId}`,
  }),
  {
    name: 'withdrawal-closed',
    path: ({ declinedOrderId }) => `/withdraw?orderId=${declinedOrderId}`,
  },
  {
    name: 'withdrawal-receipt',
    path: PRODUCT_PATH,
    user: 'newGuest',
    steps: [
      ...placeOrder,
      press((strings) => strings.orders.confirmation.view),
      press((strings) => strings.orders.withdrawal.action),
      press((strings) => strings.orders.withdrawal.confirm),
    ],
  },
  { name: 'withdrawal-lookup', path: '/withdraw', user: 'guest' },
];

const accountScenes: Scene[] = [
  ...addNetworkStates({ name: 'history', path: '/history' }),
  { name: 'history-empty', path: '/history', user: 'guest' },
  { name: 'history-editing', path: '/history', steps: [editHistory] },
  {
    name: 'history-deletion',
    path: '/history',
    steps: [editHistory, press((strings) => strings.history.deleteConversation)],
  },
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
  { name: 'language', path: '/account', steps: [press((strings) => strings.account.language)] },
  ...addNetworkStates({ name: 'profile', path: '/account/profile' }),
  { name: 'country', path: '/account/country' },
  {
    name: 'country-empty',
    path: '/account/country',
    steps: [fill((strings) => strings.account.country.search, UNMATCHED_QUERY)],
  },
  ...addNetworkStates({ name: 'addresses', path: '/account/addresses' }),
  { name: 'addresses-empty', path: '/account/addresses', user: 'guest' },
  ...addNetworkStates({ name: 'address-form', path: `/account/addresses/${UNKNOWN_ID}` }),
  ...addNetworkStates({ name: 'appointments', path: '/appointments' }),
  { name: 'appointments-empty', path: '/appointments', user: 'guest' },
  { name: 'sign-in', path: '/sign-in', user: 'guest' },
  {
    name: 'sign-in-offline',
    path: '/sign-in',
    user: 'guest',
    steps: [
      disconnect,
      fill((strings) => strings.account.signIn.email, BUYER_EMAIL),
      press((strings) => strings.account.signIn.sendCode),
    ],
  },
  { name: 'sign-in-code', path: '/sign-in', user: 'guest', steps: [requestCode] },
  ...addNetworkStates({ name: 'legal', path: '/legal/privacy' }),
  {
    name: 'legal-unpublished',
    path: '/account',
    steps: [unpublishLegalPages, press((strings) => strings.legal.pages.privacy)],
  },
  { name: 'not-found', path: '/unknown' },
];

export const scenes = [
  ...advisorScenes,
  ...planScenes,
  ...referenceScenes,
  ...shopScenes,
  ...accountScenes,
];
