import {
  abandonPayment,
  addToCart,
  disconnect,
  failRequests,
  fillField,
  fillCheckout,
  openCart,
  openCheckout,
  payOrder,
  pressControl,
  submitCheckout,
  suspendRequests,
  waitForText,
} from '../steps';
import { addNetworkStates, UNKNOWN_ID, UNMATCHED_QUERY, type Scene } from './scene';

const PRODUCT_PATH = '/product/cedar-repellent';
const placeOrder = [...openCheckout, ...fillCheckout, submitCheckout, payOrder];

export const shopScenes: Scene[] = [
  ...addNetworkStates({ name: 'shop', path: '/shop' }),
  {
    name: 'shop-empty',
    path: '/shop',
    steps: [
      fillField((strings) => strings.shop.search.label, UNMATCHED_QUERY),
      waitForText((strings) => strings.shop.noResults.title),
    ],
  },
  {
    name: 'shop-pest-filter',
    path: '/shop',
    steps: [pressControl((strings) => strings.shop.filters.pest, 'radio')],
  },
  ...addNetworkStates({ name: 'product', path: PRODUCT_PATH, pageCount: 2 }),
  {
    name: 'product-shipping',
    path: PRODUCT_PATH,
    steps: [pressControl((strings) => strings.shop.shippingLink)],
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
    pageCount: 2,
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
      pressControl((strings) => strings.orders.confirmation.view),
      pressControl((strings) => strings.orders.withdrawal.action),
      pressControl((strings) => strings.orders.withdrawal.confirm),
    ],
  },
  { name: 'withdrawal-lookup', path: '/withdraw', user: 'guest' },
];
