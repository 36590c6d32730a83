import { DAY } from '../support/family';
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

/** Whether a text is a string's wording for some name. */
export function isWordedAs(text, t, key) {
  const [before, after] = t(key, { name: '\0' }).split('\0');
  return text.startsWith(before) && text.endsWith(after);
}

/** Gives the moves that can be made on a surveyed screen. Each says what it did. */
export function createMoves(page, chance) {
  const timesUsed = new Map();
  let writesFail = false;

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

  return (screen, { controls, sheetText }, t, stepsHere) => {
    const named = (key) => controls.find(({ name }) => name === t(key));
    const fields = controls.filter(({ keypad }) => keypad);
    const buttons = controls.filter(({ keypad }) => !keypad);
    const handles =
      screen === 'Editor' && !sheetText
        ? buttons.filter(({ name }) => isWordedAs(name, t, 'editor.move'))
        : [];
    const question = named('gate.answer') && named('gate.check') && /(\d+) × (\d+)/.exec(sheetText);

    const wayOut = named('leave.discard') ?? named('common.back');

    return [
      {
        name: 'tap',
        weight: 60,
        possible: buttons[0],
        make: () => tap(pickControl(screen, buttons)),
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
        name: 'answer rightly',
        weight: 150,
        possible: question,
        async make() {
          await type(named('gate.answer'), String(question[1] * question[2]));
          return tap(named('gate.check'));
        },
      },
      {
        name: 'reload',
        weight: 0.6,
        possible: true,
        async make() {
          writesFail = false;
          await page.reload();
        },
      },
      {
        name: writesFail ? 'mend writes' : 'fail writes',
        weight: writesFail ? 8 : 1.2,
        possible: true,
        make: () =>
          page.evaluate((fail) => void (window.writesFail = fail), (writesFail = !writesFail)),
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
