export { buildMe, buildPcc, TEST_LOGIN, TEST_TOKEN } from './accounts';
export { createFakeApi, type FakeApi } from './createFakeApi';
export { FAQ_ENTRIES } from './defaultResponders';
export { FakeWebSocket } from './FakeWebSocket';
export { buildImportLog, IMPORT_KEY } from './imports';
export { Refusal, type Responders } from './routes';
export { buildTeamMember } from './team';
