import type { TemporaryFile } from '../device';
import { type ApiClient, REQUEST_TIMEOUT_MS } from './client';
import type { EmailLog, EmailRequest } from './types';

export type EmailFields = Omit<EmailRequest, 'pdf'>;

/** The server sends one email for all requests with the same `idempotencyKey`. */
export async function sendEmail(
  client: ApiClient,
  { ticket_numbers: ticketNumbers, ...textFields }: EmailFields,
  pdfs: readonly TemporaryFile[],
  idempotencyKey: string,
): Promise<EmailLog> {
  const body = new FormData();
  for (const [name, value] of Object.entries(textFields)) {
    body.append(name, value);
  }
  for (const ticketNumber of ticketNumbers) {
    body.append('ticket_numbers', ticketNumber);
  }
  for (const pdf of pdfs) {
    pdf.appendToFormData(body, 'pdf');
  }
  const headers = {
    'Content-Type': 'multipart/form-data',
    'Idempotency-Key': idempotencyKey,
  };
  // The timeout includes the upload, and each PDF repeats the agency's images.
  const timeout = REQUEST_TIMEOUT_MS * pdfs.length;
  return (await client.post<EmailLog>('/email', body, { headers, timeout }))
    .data;
}

export async function fetchEmail(
  client: ApiClient,
  emailId: string,
): Promise<EmailLog> {
  return (await client.get<EmailLog>(`/email/${emailId}`)).data;
}

export async function fetchEmailHistory(
  client: ApiClient,
  ticketId: string,
): Promise<EmailLog[]> {
  const params = { ticket_id: ticketId };
  return (await client.get<EmailLog[]>('/email', { params })).data;
}
