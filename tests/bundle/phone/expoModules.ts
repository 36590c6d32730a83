// Expo's native modules. The app fails on one that is not listed, as on a phone without it.
import { fileSystem } from './storage';
import { stubEach } from './stub';

let idCount = 0;
const newId = () => `${String(++idCount).padStart(8, '0')}-0000-4000-8000-000000000000`;
const addListener = () => ({ remove() {} });

class NativeClass {
  addListener = addListener;
}

const MODULES = {
  ExpoAsset: { downloadAsync: (uri) => Promise.resolve(uri) },
  ExpoCrypto: { randomUUID: newId },
  ExpoCryptoAES: {},
  ExpoDocumentPicker: {},
  ExpoFetchModule: {},
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoImage: {},
  ExpoLocalization: {
    addListener,
    getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
    getCalendars: () => [{ uses24hourClock: true }],
  },
  ExponentConstants: { executionEnvironment: 'bare', manifest: {} },
  ExpoSharing: {},
  ExpoSplashScreen: {},
  FileSystem: fileSystem,
};

export function installExpoModules() {
  globalThis.expo = {
    modules: stubEach(MODULES),
    EventEmitter: NativeClass,
    NativeModule: NativeClass,
    SharedObject: NativeClass,
    SharedRef: NativeClass,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    uuidv4: newId,
  };
}
