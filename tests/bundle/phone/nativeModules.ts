// React Native's native modules. The app fails on one that is not listed, as on a phone without it.
import { after, cancel, FRAME_MS } from './clock';
import { reportError } from './errors';
import { SAFE_AREA, WINDOW } from './layout';
import { asyncStorage } from './storage';
import { stub, stubEach } from './stub';
import { measuring } from './views';

const withConstants = (constants) => ({ getConstants: () => constants });
const answerNo = (answer) => answer(false);
const screen = { ...WINDOW, scale: 3, fontScale: 1 };
const reactNativeVersion = { major: 0, minor: 86, patch: 0 };
const animated = {
  startAnimatingNode: (_id, _node, { frames = [] }, onEnd) =>
    after(frames.length * FRAME_MS, () => onEnd({ finished: true })),
};

const ON_BOTH = {
  Appearance: { getColorScheme: () => 'light' },
  AppState: withConstants({ initialAppState: 'active' }),
  DeviceInfo: withConstants({ Dimensions: { window: screen, screen } }),
  ExceptionsManager: { reportException: ({ message }) => reportError(message) },
  ImageLoader: {},
  NativeDOMCxx: measuring,
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task) => after(2 * FRAME_MS, () => task({ timeRemaining: () => 50 })),
    cancelIdleCallback: cancel,
  },
  NativeMicrotasksCxx: { queueMicrotask: HermesInternal.enqueueJob },
  // With no answer, each flag takes its default.
  NativeReactNativeFeatureFlagsCxx: {},
  RNCAsyncStorage: asyncStorage,
  RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
  RNGestureHandlerModule: {},
  RNSModule: {},
  SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
  StatusBarManager: withConstants({ HEIGHT: SAFE_AREA.insets.top }),
  // Worklets are packed and handed over, but there is no UI thread to run them.
  ReanimatedModule: {
    installTurboModule: () =>
      (globalThis.__reanimatedModuleProxy = stub({ getSettledUpdates: () => [] })),
  },
  WorkletsModule: {
    installTurboModule: () =>
      (globalThis.__workletsModuleProxy = stub({ getStaticFeatureFlag: () => false }, () => ({}))),
  },
};

const ONLY_ON = {
  android: {
    AccessibilityInfo: { isReduceMotionEnabled: answerNo, isTouchExplorationEnabled: answerNo },
    DeviceEventManager: {},
    IntentAndroid: {},
    NativeAnimatedModule: animated,
    PlatformConstants: withConstants({ reactNativeVersion, Version: 35 }),
    RNCDatePicker: { open: () => Promise.resolve({ action: 'dismissedAction' }) },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    SoundManager: {},
  },
  ios: {
    AccessibilityManager: {
      getCurrentReduceMotionState: answerNo,
      getCurrentVoiceOverState: answerNo,
    },
    KeyboardObserver: {},
    LinkingManager: {},
    NativeAnimatedTurboModule: animated,
    PlatformConstants: withConstants({ reactNativeVersion, osVersion: '26.0' }),
  },
};

export function installNativeModules(platform) {
  Object.assign(globalThis, {
    nativeModuleProxy: stubEach({ ...ON_BOTH, ...ONLY_ON[platform] }),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager() {},
    __nativeComponentRegistry__hasComponent: () => true,
  });
}
