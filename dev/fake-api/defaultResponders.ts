import type { Faq } from '../../src/services/api/types';
import { buildMe, TEST_LOGIN, TEST_TOKEN } from './accounts';
import { Refusal, type Responders } from './routes';

export const FAQ_ENTRIES: Faq[] = [
  {
    id: 'find-booking',
    topic: 'usage',
    sort: 1,
    question: 'How do I find a booking?',
    answer: 'Search by PNR, ticket number or name.',
  },
  {
    id: 'stored-data',
    topic: 'security',
    sort: 2,
    question: "What's stored on my phone?",
    answer: 'Only the token that keeps you signed in.',
  },
  {
    id: 'dgca-fare',
    topic: 'dgca',
    sort: 3,
    question: 'Why does the DGCA format show the fare?',
    answer: 'A ticket must name each part of its price.',
  },
];

/** The responses that the app needs in order to start. A test adds those of its own screen. */
export const DEFAULT_RESPONDERS: Responders = {
  'POST /auth/sign-in': ({ body }) => {
    if (JSON.stringify(body) !== JSON.stringify(TEST_LOGIN)) {
      throw new Refusal(401, 'invalid_credentials');
    }
    return TEST_TOKEN;
  },
  'POST /auth/refresh': TEST_TOKEN,
  'POST /auth/sign-out': null,
  'GET /me': buildMe(),
  'GET /faq': FAQ_ENTRIES,
  'GET /tickets': [],
};
