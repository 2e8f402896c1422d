import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../src/i18n';

function Providers({ children }: { children: ReactNode }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Renders a component that needs no navigator and no session, on Jest's fake timers. */
export async function renderComponent(element: ReactElement): Promise<void> {
  jest.useFakeTimers();
  await renderAsync(element, { wrapper: Providers });
}
