/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

// The preset's Modal never reports that it is shown. A test can have this one refused, as iOS may.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends PresetModal {
    static present = jest.fn((onShow) => onShow?.());
    componentDidMount() {
      Modal.present(this.props.onShow);
    }
  }
  return { __esModule: true, default: Modal };
});

// On Android the date picker demands its native modules as soon as it is imported.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => ({}),
  );
