import type { DeviceServices } from '../types';
import { createConnectivity } from './connectivity';
import { HtmlView } from './HtmlView';
import { imagePicker } from './imagePicker';
import { createPdfCreator } from './pdfCreator';
import { sharing } from './sharing';
import { temporaryStorage } from './temporaryFiles';
import { tokenStorage } from './tokenStorage';

/** Call once per process: NetInfo and the PDF converter are singletons. */
export function createNativeDeviceServices(): DeviceServices {
  return {
    tokenStorage,
    connectivity: createConnectivity(),
    imagePicker,
    pdfCreator: createPdfCreator(),
    sharing,
    temporaryStorage,
    HtmlView,
  };
}
