import { randomUUID } from 'node:crypto';

import type { Schemas, Turn } from '@cranny/api-client';
import { expect, type APIRequestContext } from '@playwright/test';

import { ADDRESS } from '../../tests/shop';
import { ACCEPTED_CARD, BUYER_EMAIL, DECLINED_CARD } from '../support/shop';
import type { Language } from './variants';

const MESSAGES = {
  emergency: {
    en: 'I was stung by a wasp and I cannot breathe',
    de: 'Eine Wespe hat mich gestochen und ich bekomme keine Luft',
  },
  question: { en: 'a little brown bug near my bed', de: 'ein kleiner brauner Käfer am Bett' },
  hornet: {
    en: 'a huge brown and yellow hornet, 3 cm long, flies to the lamp at night',
    de: 'eine riesige braun-gelbe Hornisse, 3 cm lang, fliegt nachts zur Lampe',
  },
  moth: {
    en: 'small plain golden moths in my wardrobe, holes and webbing in wool jumpers',
    de: 'kleine einfarbig goldene Motten im Kleiderschrank, Löcher und Gespinste in Wollpullovern',
  },
  silverfish: {
    en: 'small silver insects in the bathroom',
    de: 'kleine silberne Insekten im Badezimmer',
  },
};

const ORDER_LINES = [
  { variantId: 'cedar-repellent-250', quantity: 1 },
  { variantId: 'bag-clip-1', quantity: 2 },
];

const APPOINTMENT_TOPICS = { en: 'Inspection of the attic', de: 'Besichtigung des Dachbodens' };

type CallApi = <Body>(method: string, apiPath: string, data?: unknown) => Promise<Body>;

function createCaller(request: APIRequestContext, token?: string): CallApi {
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  return async (method, apiPath, data) => {
    const response = await request.fetch(apiPath, { method, headers, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  };
}

async function createAccount(callApi: CallApi, locale: Language): Promise<string> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await callApi('POST', '/auth/code', { email, locale });
  const fetchCode = async () =>
    (await callApi<{ items: { code: string }[] }>('GET', `/dev/mail.json?to=${email}`)).items[0]
      ?.code;
  await expect.poll(fetchCode).toBeDefined();
  const body = { email, locale, code: await fetchCode() };
  return (await callApi<Schemas['SessionOut']>('POST', '/auth/verify', body)).token;
}

async function createConversation(callApi: CallApi, text: string) {
  const id = randomUUID();
  await callApi('POST', '/conversations', { id });
  const message = { id: randomUUID(), text };
  const { messages } = await callApi<Turn>('POST', `/conversations/${id}/messages`, message);
  return { id, plan: messages.find((reply) => reply.plan)?.plan };
}

async function createResult(callApi: CallApi, text: string) {
  const { id, plan } = await createConversation(callApi, text);
  if (!plan) throw new Error(`The advisor returned no plan for text="${text}".`);
  return { conversationId: id, planId: plan.id, id: plan.identificationId };
}

async function logWeeklyCounts(callApi: CallApi, planId: string, counts: number[]) {
  for (const count of counts) {
    await callApi('POST', `/dev/plans/${planId}/backdate/7`);
    const body = { count, countedAt: new Date().toISOString() };
    await callApi('PUT', `/plans/${planId}/counts/${randomUUID()}`, body);
  }
}

async function createOrder(request: APIRequestContext, callApi: CallApi, cardNumber: string) {
  const id = randomUUID();
  const order = { id, lines: ORDER_LINES, address: ADDRESS, email: BUYER_EMAIL };
  await callApi('POST', '/orders', order);
  const { paymentUrl } = await callApi<Schemas['PaymentOut']>('POST', `/orders/${id}/pay`);
  if (!paymentUrl) throw new Error(`Order ${id} has no payment page.`);
  await request.post(paymentUrl, { form: { cardNumber } });
  return id;
}

/** Creates a guest without records and a member with one of each kind. Scenes change neither. */
export async function seedUsers(request: APIRequestContext, language: Language) {
  const callAnonymously = createCaller(request);
  const guest = await callAnonymously<Schemas['SessionOut']>('POST', '/auth/guest', {
    locale: language,
  });
  const memberToken = await createAccount(callAnonymously, language);
  const callApi = createCaller(request, memberToken);

  const emergency = await createConversation(callApi, MESSAGES.emergency[language]);
  const question = await createConversation(callApi, MESSAGES.question[language]);
  const hornet = await createResult(callApi, MESSAGES.hornet[language]);
  const moth = await createResult(callApi, MESSAGES.moth[language]);
  const silverfish = await createResult(callApi, MESSAGES.silverfish[language]);
  await logWeeklyCounts(callApi, moth.planId, [12, 7, 2]);

  const shippedOrderId = await createOrder(request, callApi, ACCEPTED_CARD);
  await callApi('POST', `/dev/orders/${shippedOrderId}/ship/00340434161094042557`);
  const declinedOrderId = await createOrder(request, callApi, DECLINED_CARD);

  await callApi('PUT', `/addresses/${randomUUID()}`, ADDRESS);
  const appointment = { startsAt: '2099-07-01T08:30:00Z', topic: APPOINTMENT_TOPICS[language] };
  await callApi('POST', '/dev/appointments', appointment);

  return {
    tokens: { guest: guest.token, member: memberToken },
    records: { emergency, question, hornet, moth, silverfish, shippedOrderId, declinedOrderId },
  };
}

export type Seed = Awaited<ReturnType<typeof seedUsers>>;
