import { installClock, pass } from './clock';
import { errors, installErrorHooks, reportError } from './errors';
import { installExpoModules } from './expoModules';
import { hands } from './hands';
import { installNativeModules } from './nativeModules';
import { installViews } from './views';

function readInput() {
  const bytes = HermesInternal.getEpilogues().at(-1);
  let text = '';
  for (let start = 0; start < bytes.length; start += 10_000) {
    text += String.fromCharCode.apply(null, bytes.subarray(start, start + 10_000));
  }
  // This decodes UTF-8, for which Hermes has no `TextDecoder`.
  return JSON.parse(decodeURIComponent(escape(text)));
}

/** Metro's `define`, but a module that throws is an error even where a library catches it. */
function defineModule(factory, id, dependencies) {
  function watched() {
    try {
      factory.apply(undefined, arguments);
    } catch (error) {
      reportError(error);
      throw error;
    }
  }
  globalThis.__d(watched, id, dependencies);
}

/** Sets up a phone with the app installed, plays a script on it, and prints the outcome. */
export async function boot(platform, runBundle, play) {
  const input = readInput();
  // A phone's Hermes has `Intl`, but a VM on a computer may not.
  globalThis.Intl ??= {};
  installClock();
  installErrorHooks();
  installViews();
  installNativeModules(platform);
  installExpoModules();

  function launch() {
    runBundle(defineModule);
    RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }

  const result = await play({ ...hands, launch }, input).catch(reportError);
  // Hermes reports an unhandled rejection only after a timer of 2 seconds.
  await pass(2000);
  print(JSON.stringify({ result, errors: [...errors] }));
}
