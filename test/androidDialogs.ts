// The native halves of Android's date and time dialogs, which jest-expo does not provide.
const { default: nativeModules } = jest.requireMock(
  'react-native/Libraries/BatchedBridge/NativeModules',
);

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  nativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
