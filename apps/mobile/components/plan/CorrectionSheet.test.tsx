import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '@/tests/api';
import { createResult } from '@/tests/plans';
import { provideTestServices } from '@/tests/services';

import { CorrectionSheet } from './CorrectionSheet';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const CONSENT = /Keep my photos/;

/** Renders the sheet against a failing server, and returns the request bodies received. */
async function renderSheet(imageUrls: string[]) {
  const bodies: { id: string; allowsPhotoTraining: boolean }[] = [];
  provideTestServices();
  mockApi({
    'POST /identifications/result-1/corrections': async (request) => {
      bodies.push(await request.json());
      return createErrorResponse(500, 'internal_error');
    },
  });
  // A garbage collection timer would keep Jest running.
  const options = { gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  queryClient.setQueryData(['pests'], { items: [] });
  render(
    <QueryClientProvider client={queryClient}>
      <CorrectionSheet identification={createResult({ imageUrls })} onClose={jest.fn()} />
    </QueryClientProvider>,
  );
  await screen.findByText('What is it instead?');
  return bodies;
}

async function submitCorrection() {
  fireEvent.press(await screen.findByRole('button', { name: 'Ask me more', disabled: false }));
}

test('photos are not offered for training by default', async () => {
  const bodies = await renderSheet(['/media/1']);
  expect(screen.getByRole('checkbox', { name: CONSENT })).not.toBeChecked();
  await submitCorrection();
  await waitFor(() => expect(bodies).toMatchObject([{ allowsPhotoTraining: false }]));
});

test('ticking the box sends the consent', async () => {
  const bodies = await renderSheet(['/media/1']);
  fireEvent.press(screen.getByRole('checkbox', { name: CONSENT }));
  await submitCorrection();
  await waitFor(() => expect(bodies).toMatchObject([{ allowsPhotoTraining: true }]));
});

test('a result without photos asks for no consent', async () => {
  await renderSheet([]);
  expect(screen.queryByText(CONSENT)).toBeNull();
});

test('a retry after a failure repeats the same correction', async () => {
  const bodies = await renderSheet([]);
  await submitCorrection();
  await screen.findByText(/try again/i);
  await submitCorrection();
  await waitFor(() => expect(bodies).toHaveLength(2));
  expect(bodies[1]).toEqual(bodies[0]);
});
