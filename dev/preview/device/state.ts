import type { FakeDeviceState } from '../contract';

export const deviceState: FakeDeviceState = {
  temporaryFiles: new Map(),
  sharedTexts: [],
  openedUrls: [],
};

window.fakeDevice = deviceState;
