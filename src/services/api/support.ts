import type { ApiClient } from './client';
import type { Faq, FeedbackCreate } from './types';

export async function fetchFaq(client: ApiClient): Promise<Faq[]> {
  return (await client.get<Faq[]>('/faq')).data;
}

export async function sendFeedback(
  client: ApiClient,
  body: FeedbackCreate,
): Promise<void> {
  await client.post('/feedback', body);
}
