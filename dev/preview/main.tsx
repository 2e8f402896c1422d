/** The browser entry point: the phone's App with fake device services. */
import './styles.css';

import { createRoot } from 'react-dom/client';

import App from '../../App';
import { API_PATH } from './contract';
import { browserDeviceServices } from './device';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App
    deviceServices={browserDeviceServices}
    serverUrl={window.location.origin + API_PATH}
  />,
);
