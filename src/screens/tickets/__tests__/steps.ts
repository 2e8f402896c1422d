import { screen } from '@testing-library/react-native';

import { buildTicketResponders } from '../../../../dev/fake-api/tickets';
import {
  createFakeApi,
  type FakeApi,
  press,
  renderApp,
  type Responders,
} from '../../../../dev/testing';
import type { Ticket } from '../../../services/api/types';

export const BOOKING_ROW_NAME = /^A B 1 2 C D,/;

export function createTicketApi(
  ticket?: Ticket,
  responders: Responders = {},
): FakeApi {
  return createFakeApi({ ...buildTicketResponders(ticket), ...responders });
}

export async function openDetail(api = createTicketApi()) {
  const app = await renderApp({ api });
  await press(BOOKING_ROW_NAME);
  return app;
}

export async function openPreview(api = createTicketApi()) {
  const app = await openDetail(api);
  await press('Generate');
  return app;
}

export async function openEmailSheet(api = createTicketApi()) {
  const app = await openPreview(api);
  await screen.findByTestId('html-view');
  await press('Email');
  return app;
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}
