type Handler = (request: Request) => unknown;

/** A response with the API's error body. */
export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ error: { code, message: code, details: {} } }, { status });
}

/**
 * Replaces `fetch` with handlers keyed by method and path, such as `GET /pests`. A handler returns
 * a `Response` or a JSON body, or throws to simulate a network failure.
 *
 * @returns The keys of the requests received, in order.
 */
export function mockApi(handlers: Record<string, Handler>): string[] {
  const receivedKeys: string[] = [];
  let guestCount = 0;
  const allHandlers: Record<string, Handler> = {
    'POST /auth/guest': () => ({ token: `guest-token-${++guestCount}` }),
    'PATCH /account': () => ({}),
    ...handlers,
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = input as Request;
    const key = `${request.method} ${new URL(request.url).pathname}`;
    receivedKeys.push(key);
    const handler = allHandlers[key];
    if (!handler) return createErrorResponse(404, 'not_found');
    const result = await handler(request);
    return result instanceof Response ? result : Response.json(result);
  });
  return receivedKeys;
}
