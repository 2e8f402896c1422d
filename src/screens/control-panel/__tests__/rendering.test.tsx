import { fireEventAsync, screen } from '@testing-library/react-native';
import { type ComponentType, Profiler } from 'react';

import { fillField } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

interface LabelProps {
  'aria-label'?: string;
  title: string;
}

const mockRenderedLabels = new Set<string>();

/** Wraps `Component` in a React Profiler that records each render under the control's label. */
function mockAddProfiler(Component: ComponentType<LabelProps>) {
  return (props: LabelProps) => (
    <Profiler
      id={props['aria-label'] ?? props.title}
      onRender={label => mockRenderedLabels.add(label)}
    >
      <Component {...props} />
    </Profiler>
  );
}

jest.mock('../../../components/Input', () => ({
  Input: mockAddProfiler(jest.requireActual('../../../components/Input').Input),
}));
jest.mock('../../../components/Row', () => {
  const rows = jest.requireActual('../../../components/Row');
  return { ...rows, SwitchRow: mockAddProfiler(rows.SwitchRow) };
});

test.each([
  ['Branding', 'Phone'],
  ['Branding', 'Terms and conditions'],
  ['Fees', 'Fee per ticket'],
  ['Fees', 'Prefix'],
] as const)(
  '%s: typing in %s re-renders no other field',
  async (section, label) => {
    await renderControlPanel(section);
    mockRenderedLabels.clear();

    await fillField(label, '1');
    await fillField(label, '12');
    await fillField(label, '');

    expect([...mockRenderedLabels]).toEqual([label]);
  },
);

test('revalidating a field re-renders no other field', async () => {
  await renderControlPanel('Branding');
  await fillField('Website', 'shri');
  await fireEventAsync(screen.getByLabelText('Website'), 'blur');
  await screen.findByText(/Enter a web address/);
  mockRenderedLabels.clear();

  await fillField('Website', 'shri.example');

  expect([...mockRenderedLabels]).toEqual(['Website']);
});
