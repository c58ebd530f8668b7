import type { ApiError } from '@/lib/api/errors';

export const errors = {
  // A code without an entry gets the text of `unknown`.
  codes: {
    unknown: 'Something went wrong. Please try again.',
    offline: 'You’re offline. Check your connection and try again.',
    unreachable: 'Cranny can’t be reached right now. Please try again.',
    timeout: 'That took too long. Please try again.',
    validation_failed: 'Please check what you entered.',
    unauthorized: 'You have been signed out.',
    not_found: 'This is no longer available.',
    payload_too_large: 'That file is too large.',
    rate_limited: 'Too many attempts. Please wait a moment.',
    service_unavailable: 'This isn’t available right now. Please try again later.',
    invalid_image: 'That photo can’t be read. Please try another one.',
    invalid_audio: 'That recording can’t be read. Please try again.',
    audio_too_long: 'A recording can be up to 60 seconds long.',
    no_speech: 'No speech was heard. Hold the phone closer and try again.',
    unsupported_language:
      'Dictation isn’t available in your language. Use your keyboard’s microphone.',
    shop_closed: 'The shop isn’t taking orders yet. Your cart is saved.',
    price_changed: 'A price has changed. Please check the new total.',
    insufficient_stock: 'There isn’t enough of an item left. Please review your cart.',
    product_unavailable: 'An item is no longer sold. Please review your cart.',
    not_deliverable: 'An item can’t be delivered to this country.',
    payment_unavailable: 'Payment isn’t available right now. Please try again.',
    invalid_order_status: 'This order has changed in the meantime.',
    not_withdrawable: 'These items can no longer be withdrawn.',
    invalid_code: 'That code isn’t right. Use the one from the newest e-mail.',
    expired_code: 'That code has expired. Please request a new one.',
    too_many_attempts: 'Too many wrong codes. Please request a new one.',
    too_many_codes: 'Too many codes were requested. Please try again in an hour.',
    too_many_addresses: 'You can save up to 20 addresses.',
    unknown_media: 'That photo is no longer available. Please add it again.',
  } satisfies Partial<Record<ApiError['code'], string>>,
};
