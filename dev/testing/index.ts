export * from '../fake-api';
export { createFakeDevice, type FakeDevice } from './createFakeDevice';
export * from './renderApp';
export { renderComponent } from './renderComponent';
