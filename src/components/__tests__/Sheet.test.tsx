import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { advanceTime, press, renderComponent } from '../../../dev/testing';
import { TRANSITION_DURATION_MS } from '../../theme';
import { Sheet, SheetPresence, Text } from '..';

async function renderSheet({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet
      title="Add PCC"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <Text>Form</Text>
    </Sheet>,
  );
  return onClose;
}

test('an unchanged sheet closes at once', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: false });

  await press('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button asks before closing a changed sheet", async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  fireEvent(screen.getByText('Form'), 'requestClose');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes a changed sheet', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  await press('Close');
  await press('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the question opens no second modal', async () => {
  await renderSheet({ hasUnsavedChanges: true });

  await press('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("Android's back button dismisses the question", async () => {
  await renderSheet({ hasUnsavedChanges: true });
  await press('Close');

  fireEvent(screen.getByText('Discard your changes?'), 'requestClose');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

function ClosableSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetPresence>
      {isOpen && (
        <Sheet title="Add PCC" onClose={() => setIsOpen(false)}>
          <Text>Form</Text>
        </Sheet>
      )}
    </SheetPresence>
  );
}

test('a closed sheet stays mounted until its transition ends', async () => {
  await renderComponent(<ClosableSheet />);

  await press('Close');
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();

  await advanceTime(TRANSITION_DURATION_MS);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
