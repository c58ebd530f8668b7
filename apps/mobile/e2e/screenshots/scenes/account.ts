import { BUYER_EMAIL } from '../../support/shop';
import { disconnect, fillField, pressControl, requestCode, unpublishLegalPages } from '../steps';
import { addNetworkStates, UNKNOWN_ID, UNMATCHED_QUERY, type Scene } from './scene';

const openIdentifications = pressControl((strings) => strings.history.tabs.identifications, 'tab');
const openOrders = pressControl((strings) => strings.history.tabs.orders, 'tab');
const editHistory = pressControl((strings) => strings.history.edit);

export const accountScenes: Scene[] = [
  ...addNetworkStates({ name: 'history', path: '/history' }),
  { name: 'history-empty', path: '/history', user: 'guest' },
  { name: 'history-editing', path: '/history', steps: [editHistory] },
  {
    name: 'history-deletion',
    path: '/history',
    steps: [editHistory, pressControl((strings) => strings.history.deleteConversation)],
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
    steps: [pressControl((strings) => strings.account.signOut.action)],
  },
  { name: 'account-deletion', path: '/account/delete' },
  {
    name: 'language',
    path: '/account',
    steps: [pressControl((strings) => strings.account.language)],
  },
  ...addNetworkStates({ name: 'profile', path: '/account/profile' }),
  { name: 'country', path: '/account/country' },
  {
    name: 'country-empty',
    path: '/account/country',
    steps: [fillField((strings) => strings.account.country.search, UNMATCHED_QUERY)],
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
      fillField((strings) => strings.account.signIn.email, BUYER_EMAIL),
      pressControl((strings) => strings.account.signIn.sendCode),
    ],
  },
  { name: 'sign-in-code', path: '/sign-in', user: 'guest', steps: [requestCode] },
  ...addNetworkStates({ name: 'legal', path: '/legal/privacy' }),
  {
    name: 'legal-unpublished',
    path: '/account',
    steps: [unpublishLegalPages, pressControl((strings) => strings.legal.pages.privacy)],
  },
  { name: 'not-found', path: '/unknown' },
];
