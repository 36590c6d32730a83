// Runs a program with the globals of the Hermes VM and none of Node's, so that its libraries choose
// what they would on a phone.
const { readFileSync, writeFileSync } = require('node:fs');
const { Session } = require('node:inspector');
const vm = require('node:vm');

const [program, inputFile] = process.argv.slice(2);
const inspector = new Session();
inspector.connect();

const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = context.Intl;

Object.assign(context, {
  print: console.log,
  gc: globalThis.gc,
  setImmediate,
  TextEncoder,
  Intl: { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales },
  HermesInternal: {
    hasPromise: () => true,
    useEngineQueue: () => true,
    enqueueJob: (job) => void Promise.resolve().then(job),
    getEpilogues: () => [readFileSync(inputFile)],
    enablePromiseRejectionTracker: ({ onUnhandled }) =>
      process.on('unhandledRejection', (error) => onUnhandled(0, error)),
  },

  // Hermes has neither of these.
  preciseNow: () => performance.now(),
  profiler: {
    start() {
      inspector.post('Profiler.enable');
      inspector.post('Profiler.setSamplingInterval', { interval: 200 });
      inspector.post('Profiler.start');
    },
    saveAs: (file) =>
      inspector.post('Profiler.stop', (_, { profile }) =>
        writeFileSync(file, JSON.stringify(profile)),
      ),
  },
});

vm.runInContext(readFileSync(program, 'utf8'), context, program);
