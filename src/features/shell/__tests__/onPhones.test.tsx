import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, NativeModules, Platform } from 'react-native';
import { aPerson, aSnapshot, unwrap } from '@test/factories';
import { renderKeeper, tap, type } from '@test/renderKeeper';

const isOn = (name) => screen.findByRole('heading', { name });
const shows = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

// Each step enters where the system does: at the native module, view or event.
const { pickDate, goBack, closeSheet } = Platform.select({
  ios: {
    async pickDate(label, day) {
      await tap(label);
      const nativeEvent = { timestamp: Date.parse(`${day}T12:00`) };
      fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'inline' }), 'change', { nativeEvent });
      await tap('Done');
    },
    goBack: (button = 'Back') => tap(button),
    closeSheet: () => tap('Close'),
  },
  android: {
    async pickDate(label, day) {
      const picked = { action: 'dateSetAction', timestamp: Date.parse(`${day}T12:00`) };
      NativeModules.RNCDatePicker.open.mockResolvedValueOnce(picked);
      await tap(label);
      await act(async () => undefined);
    },
    goBack: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
    closeSheet: () => act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')),
  },
});

test('a voyage runs from a new purse to everyone settled', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { services } = await renderKeeper();
  await tap('New purse');
  await type('Name', 'Dalmatia');
  await pickDate('First day', '2026-06-06');
  await pickDate('Last day', '2026-06-12');
  await tap('Create purse');

  await tap('Crew', 'tab');
  await tap('Add people');
  await type('Names', 'Ana\nBen');
  await tap('Add 2 people');

  await tap('Budget', 'tab');
  await type('Fees: Each', '600');
  await tap('Save');
  await tap('Issue opening round');
  await screen.findByText('Round issued');

  await tap('Home', 'tab');
  await tap('Collect payments');
  await tap(/^Everyone who owes/, 'checkbox');
  await tap(/^Save/);
  await shows('cash', '€600.00');

  for (const [amount, description] of [
    ['100', 'Market'],
    ['40', 'Ice'],
  ]) {
    await tap('Add expense');
    await type('Amount', amount);
    await type('Description', description);
    await tap('Save');
  }
  await shows('cash', '€460.00');

  await tap('Ledger', 'tab');
  fireEvent.press(await screen.findByText('Ice'));
  await tap('Strike');
  await tap('Entered twice');
  await tap('Strike entry');
  await isOn('Expense');
  await goBack();

  await tap('Settle', 'tab');
  for (const name of ['Ana', 'Ben']) {
    await tap(`Mark paid: ${name}`);
    await tap('Save as paid');
  }
  await screen.findByText('Everyone is settled');

  const [{ id }] = unwrap(await services.purses.list());
  const { purse, entries, strikes } = unwrap(await services.purses.load(id));
  const refund = { direction: 'toPerson', cashPart: 25_000 };
  expect(purse).toMatchObject({ startDate: '2026-06-06', endDate: '2026-06-12' });
  expect(strikes).toMatchObject([{ reason: 'Entered twice' }]);
  expect(entries.filter(({ kind }) => kind === 'settlement')).toMatchObject([refund, refund]);
  expect(exitApp).not.toHaveBeenCalled();
});

test('going back from typed input asks first, and saves nothing', async () => {
  const { stored } = await renderKeeper({ snapshot: aSnapshot({ people: [aPerson('Ana')] }) });
  await tap('Add expense');
  await type('Amount', '12');
  await goBack();
  await isOn('Discard your changes?');
  await closeSheet();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');

  await goBack();
  await tap('Discard');
  await isOn('Dalmatia');
  expect((await stored()).entries).toEqual([]);
});

test('the question about another tab’s unsaved input is not drawn in that hidden tab', async () => {
  await renderKeeper({ snapshot: aSnapshot({ people: [aPerson('Ana')] }), at: '/budget' });
  await type('Fees: Each', '600');
  await tap('Crew', 'tab');
  await tap('All purses');
  await tap('Discard');
  expect(await isOn('Purses')).toBeOnTheScreen();
});
