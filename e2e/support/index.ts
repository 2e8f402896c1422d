export { expect } from '@playwright/test';

export { BOOKINGS, LOGINS } from '../../dev/fixtures/seed';
export {
  buildSourceTicket,
  findTicket,
  getToday,
  updateSettings,
} from './apiData';
export { test } from './test';
