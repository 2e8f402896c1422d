import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listBrandingImageUrls } from '../../src/documents/branding';
import type {
  AgencySettings,
  Ticket,
  UploadedImage,
} from '../../src/services/api/types';
import { createApiClient } from '../apiClient';
import { startApiServer } from '../apiServer';
import type { DocumentFixture } from '../fixtures/documentSource';
import { BOOKINGS } from '../fixtures/seed';

async function fetchFixtures(
  apiUrl: string,
): Promise<Record<string, DocumentFixture>> {
  const api = await createApiClient(apiUrl, 'admin');
  const { data: settings } = await api.get<AgencySettings>('/settings');
  const imageDataUris: Record<string, string> = {};
  for (const url of listBrandingImageUrls(settings, null)) {
    imageDataUris[url] = (await api.get<UploadedImage>(url)).data.data_uri;
  }
  const fixtures: Record<string, DocumentFixture> = {};
  const ownBookings = Object.entries(BOOKINGS).filter(
    ([name]) => !name.startsWith('otherAgency'),
  );
  for (const [name, { ticketNumber }] of ownBookings) {
    const { data: tickets } = await api.get<Ticket[]>('/tickets/search', {
      params: { ticket: ticketNumber },
    });
    fixtures[`seed-${name}`] = { ticket: tickets[0], settings, imageDataUris };
  }
  return fixtures;
}

/** Returns the development server's named bookings in its agency's brand. */
export async function loadSeededFixtures(): Promise<
  Record<string, DocumentFixture>
> {
  const dataDirectory = await mkdtemp(
    path.join(tmpdir(), 'farefold-documents-'),
  );
  const server = await startApiServer({ dataDirectory });
  try {
    return await fetchFixtures(server.url);
  } finally {
    await server.stop();
    await rm(dataDirectory, { recursive: true });
  }
}
