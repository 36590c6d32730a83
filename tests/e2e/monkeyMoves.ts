import { DAY } from '../support/family';
import { readWording } from './invariants';
import { reach, shiftClock, typeInto } from './monkeyPage';
import { quickTaps } from './taps';

const NUMBERS = ['0', '1', '3', '5', '8', '10', '23', '37,5', '40', '50', '100', '150'];
const WORDS = ['Kavi', 'Maths', 'Term 2', 'Kite', 'ගණිතය', 'கார்த்திகேயன்', 'Ice-cream 👨‍👩‍👧‍👦'];
const DATES = ['2024-02-29', '2025-12-01', '2026-08-14', '2099-01-01', '0001-01-01'];
const ODD_TEXTS = [
  '',
  ' ',
  '-5',
  '1e2',
  '40/50',
  '7.55',
  '999999',
  '{{count}}',
  '__proto__',
  'W'.repeat(41),
];
const TEXTS_BY_KEYPAD = { decimal: NUMBERS, numeric: NUMBERS, date: DATES };

/** Each lies one tap deeper than most controls, so chance alone would seldom get there. */
const DEEP_CONTROLS = [
  'marks.newPaper',
  'habit.yesterday',
  'habit.startNext',
  'detail.more',
  'history.earlier',
];

/** Gives the moves that can be made on a surveyed screen. Each says what it did. */
export function createMoves(page, phone, chance) {
  const timesUsed = new Map();
  let writes = 'mend';
  const setWrites = (fault) => phone[(writes = fault)]('writes');

  /** Favours what has been tried least. The 24 avatars, or a list's numbered rows, count as one. */
  function pickControl(screen, controls) {
    const kindOf = ({ role, name }) =>
      `${screen}/${role === 'radio' ? role : name.replace(/\d+|,.*/g, '')}`;
    const kind = chance.weighted(
      [...new Set(controls.map(kindOf))],
      (key) => (1 + (timesUsed.get(key) ?? 0)) ** -2,
    );
    timesUsed.set(kind, (timesUsed.get(kind) ?? 0) + 1);
    return chance.pick(controls.filter((control) => kindOf(control) === kind));
  }

  async function at(control, act) {
    const point = await page.evaluate(reach, control.index);
    if (point) await act(point);
    return control.name;
  }

  const tap = (control) => at(control, ({ x, y }) => page.mouse.click(x, y));

  async function type({ index, name }, text) {
    await page.evaluate(typeInto, { index, text });
    return `${name}: ${text}`;
  }

  async function drag({ x, y }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + chance.below(400) - 200, { steps: 4 });
    await page.mouse.up();
  }

  return (screen, { controls, sheetText, alerts, isWriting, t }, stepsHere) => {
    const named = (key) => controls.find(({ name }) => name === t(key));
    const fields = controls.filter(({ keypad }) => keypad);
    const buttons = controls.filter(({ keypad }) => !keypad);
    const handles =
      screen === 'Editor' && !sheetText
        ? buttons.filter(({ name }) => readWording(name, t, 'editor.move'))
        : [];
    const question = named('gate.answer') && named('gate.check') && /(\d+) × (\d+)/.exec(sheetText);

    const deep = DEEP_CONTROLS.map(named).filter(Boolean);
    const toChild =
      named('detail.showToChild') ??
      buttons.find(({ name }) => readWording(name, t, 'family.openView'));
    const wayOut = named('leave.discard') ?? named('common.back');

    return [
      {
        name: 'tap',
        weight: 60,
        possible: buttons[0],
        make: () => tap(pickControl(screen, buttons)),
      },
      {
        name: 'tap a deep control',
        weight: 8,
        possible: deep[0],
        make: () => tap(chance.pick(deep)),
      },
      {
        name: 'double tap',
        weight: 8,
        possible: buttons[0],
        make: () =>
          at(pickControl(screen, buttons), (point) =>
            quickTaps(page, [point, point], chance.pick(['mouse', 'touch'])),
          ),
      },
      {
        name: 'type',
        weight: 25,
        possible: fields[0],
        make() {
          const field = chance.pick(fields);
          const usual = TEXTS_BY_KEYPAD[field.keypad] ?? WORDS;
          return type(field, chance.pick(chance.oneIn(6) ? ODD_TEXTS : usual));
        },
      },
      {
        name: 'drag',
        weight: 20,
        possible: handles[1],
        make: () => at(chance.pick(handles), drag),
      },
      {
        name: 'save',
        weight: 14,
        possible: named('common.save'),
        make: () => tap(named('common.save')),
      },
      {
        name: 'back',
        // Grows with the stay, or the editor's many controls would hold the monkey half the time.
        weight: 3 + stepsHere / 2,
        possible: sheetText ?? wayOut,
        make: () => (wayOut ? tap(wayOut) : page.keyboard.press('Escape')),
      },
      {
        // A toast or a late answer is what could follow the phone into the child's hands.
        name: 'hand over too soon',
        weight: 25,
        possible: toChild && (alerts[0] || isWriting),
        make: () => tap(toChild),
      },
      {
        name: 'answer rightly',
        weight: 150,
        possible: question,
        async make() {
          await type(named('gate.answer'), String(question[1] * question[2]));
          return tap(named('gate.check'));
        },
      },
      { name: 'reload', weight: 0.3, possible: true, make: async () => void (await page.reload()) },
      {
        name: 'kill',
        // A form that asks before it is left surely has something to lose.
        weight: named('leave.discard') ? 50 : screen === 'Child View' ? 8 : 0.5,
        possible: !isWriting,
        make: () => setWrites('mend').then(phone.kill),
      },
      {
        name: 'kill, losing writes',
        weight: isWriting ? 5 : 0.3,
        possible: writes !== 'mend',
        make: phone.kill,
      },
      {
        name: 'fail writes',
        weight: isWriting ? 6 : 1,
        possible: writes !== 'fail',
        make: () => setWrites('fail'),
      },
      {
        name: 'slow writes',
        weight: 10,
        possible: writes === 'mend',
        make: () => setWrites('hold'),
      },
      // A slow write lasts a few of the monkey's steps, and no real time.
      { name: 'finish a write', weight: 50, possible: isWriting, make: phone.finishOne },
      {
        name: 'mend writes',
        weight: writes === 'fail' ? 12 : 2,
        possible: writes !== 'mend' && !isWriting,
        make: () => setWrites('mend'),
      },
      {
        name: 'move the clock',
        // Time also ends the grown-up question's lock.
        weight: screen === 'Child View' ? 10 : 1,
        possible: true,
        make: () => page.evaluate(shiftClock, chance.pick([-120_000, 60_000, DAY, 8 * DAY])),
      },
    ].filter(({ possible }) => possible);
  };
}
