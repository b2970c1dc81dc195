import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { createPhoneAdapters } from './createPhoneAdapters';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => '6f1c1d0e-8a52-4c0b-9d57-3b1f0e2a7c44' }));
jest.mock('react-native-pdf', () => () => null);
jest.mock('expo-device', () => ({ modelName: 'iPhone 17' }));

afterEach(() => jest.restoreAllMocks());

test('UUIDs come from expo-crypto', () => {
  expect(createPhoneAdapters().createUuid()).toBe('6f1c1d0e-8a52-4c0b-9d57-3b1f0e2a7c44');
});

test('the device is named by its model', () => {
  expect(createPhoneAdapters().deviceName).toBe('iPhone 17');
});

test('the clock reads the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_799_489_700_000);

  expect(createPhoneAdapters().clock.now()).toBe(1_799_489_700_000);
});

test('iOS gets the wheel picker', () => {
  expect(createPhoneAdapters().DateTimePicker).toBe(IosDateTimePicker);
});

test('every adapter of the phone has a fake', () => {
  const phoneAdapterNames = Object.keys(createPhoneAdapters());

  expect(Object.keys(createFakeAdapters())).toEqual(expect.arrayContaining(phoneAdapterNames));
});
