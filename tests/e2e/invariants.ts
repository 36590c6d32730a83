import { isDeepStrictEqual } from 'node:util';
import { readDocument, writeDocument } from '#/application/formats/document';
import { translatorFor } from '#/i18n/translator';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { expect } from './app';
import { survey } from './monkeyPage';

const CHILD_CONTROLS = ['childView.exit', 'gate.answer', 'gate.check', 'common.cancel'];

/** Throws on an unknown key, as a renamed string would otherwise turn its check off in silence. */
const strictTranslator = (language) => (key, values) => {
  const text = translatorFor(language).t(key, values);
  if (text === key) throw new Error(`There is no string ${key}`);
  return text;
};

/** The name or title in a text that is this string's wording. Otherwise undefined. */
export function readWording(text, t, key) {
  const parts = t(key, { name: '\0', title: '\0' }).split('\0');
  const pattern = parts.map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')).join('(.+)');
  const match = new RegExp(`^${pattern}$`).exec(text);
  return match ? (match[1] ?? text) : undefined;
}

const hasTitle = (rows, title) => rows.some((row) => (row.title ?? row.name) === title);
const isFinished = ({ status }) => status === 'finished';
const finished = (title, { challenges }) => hasTitle(challenges.filter(isFinished), title);
const running = (title, { challenges }) =>
  challenges.some((row) => row.title === title && !isFinished(row));
const idsOf = ({ children, challenges, markEntries }) =>
  [...children, ...challenges, ...markEntries].map(({ id }) => id).sort();

/** What each toast claims of the stored document. */
const TOAST_CLAIMS = {
  'backup.restored': (_, stored, { backup }) => isDeepStrictEqual(idsOf(stored), idsOf(backup)),
  'deletion.challengeDone': (title, _, { deleted }) => hasTitle(deleted, title),
  'deletion.challengeUndone': (title, { challenges }) => hasTitle(challenges, title),
  'deletion.childDone': (name, _, { deleted }) => hasTitle(deleted, name),
  'deletion.childUndone': (name, { children }) => hasTitle(children, name),
  'detail.finished': finished,
  'detail.nextStarted': finished,
  'detail.reopened': running,
  'habit.savedIn': running,
  'school.savedIn': running,
  'premium.done.cancelled': (_, { settings }) => !settings.isPremium,
  'premium.done.subscribed': (_, { settings }) => settings.isPremium,
};

const isLatestMark = (typed, name, { subjects, markEntries }) =>
  subjects.some(
    (subject) =>
      subject.name === name &&
      markEntries.findLast(({ subjectId }) => subjectId === subject.id)?.mark ===
        Number(typed.replace(',', '.')),
  );

/** Where each field's text is, once its form has been saved. */
const FIELD_CLAIMS = {
  'child.name': (typed, _, { children }) => hasTitle(children, typed),
  'editor.goalPoint': (typed, _, { challenges }) =>
    challenges.some(({ goalPoint }) => goalPoint === Number(typed)),
  'editor.title': (typed, _, { challenges }) => hasTitle(challenges, typed),
  'habit.fieldFor': isLatestMark,
  'school.fieldFor': isLatestMark,
};

/** The first claim that is worded as this text, and the name or title that it is about. */
const findClaim = (claims, text, t) =>
  Object.entries(claims)
    .map(([key, holds]) => ({ about: readWording(text, t, key), holds }))
    .find(({ about }) => about) ?? {};

/** Reading repairs some faults, so a sound document must also read back as it was written. */
function readSoundDocument(text) {
  const read = readDocument(text);
  expect(read.error, 'the stored document’s fault').toBeUndefined();
  expect(JSON.parse(writeDocument(read.value))).toEqual(JSON.parse(text));
  return JSON.parse(text);
}

function expectNothingOfAParent({ names, alerts, sheets, pageText }, t) {
  const allowed = CHILD_CONTROLS.map((key) => t(key));
  const strays = [
    ...names.filter((name) => !allowed.includes(name)),
    ...sheets.filter((title) => title !== t('gate.title')),
    ...alerts.filter((text) => !text.includes(t('childView.didIt'))),
  ];
  expect(strays, 'a parent’s things in Child View').toEqual([]);
  expect(pageText).not.toContain(t('common.ad'));
}

/** What must hold after every step of a random run. `backup` is the records that it may restore. */
export function watchInvariants(page, backup) {
  let stored = { children: [], challenges: [] };
  let deleted = [];
  let lastAlerts = [];
  let savingForm;

  /** Surveys the page and checks it. `checked` names the kinds of check that had something to judge. */
  return async function look() {
    const seen = await page.evaluate(survey, DOCUMENT_KEY);
    const t = strictTranslator(seen.language);
    const checked = [];
    const claim = (kind, text, holds) => {
      expect(holds, `${kind} “${text}” is stored`).toBe(true);
      checked.push(kind);
    };
    if (seen.title === t('crash.title')) throw new Error('The crash screen is showing');
    if (seen.controls.length === 0) throw new Error('Nothing on screen can be used');

    const before = [...stored.children, ...stored.challenges];
    if (seen.storedText !== undefined) {
      stored = readSoundDocument(seen.storedText);
      checked.push('document');
    }
    const ids = new Set(idsOf(stored));
    const isGone = ({ id }) => !ids.has(id);
    deleted = [...deleted, ...before].filter(isGone);

    const inChildView = seen.names.includes(t('childView.exit'));
    if (inChildView) {
      expectNothingOfAParent(seen, t);
      checked.push('Child View');
    }

    for (const text of seen.alerts.filter((alert) => !lastAlerts.includes(alert))) {
      const { about, holds } = findClaim(TOAST_CLAIMS, text, t);
      if (holds) claim('toast', text, holds(about, stored, { backup, deleted }));
    }
    lastAlerts = seen.alerts;

    const given = stored.rewards.filter(({ givenAt }) => givenAt);
    for (const { name, pressed } of seen.controls) {
      const title = pressed && readWording(name, t, 'giving.mark');
      if (title && hasTitle(stored.rewards, title)) claim('tick', title, hasTitle(given, title));
    }

    // A saving form that closes says that it is saved, unless something else has closed it.
    const wasClosed = seen.isNewLaunch || inChildView || before.some(isGone);
    if (savingForm && !seen.lastFieldsRemain && !wasClosed) {
      for (const { name, value } of savingForm.fields.filter((field) => field.value.trim())) {
        const { about, holds } = findClaim(FIELD_CLAIMS, name, savingForm.t);
        if (holds) claim('field', `${name}: ${value}`, holds(value.trim(), about, stored));
      }
    }
    savingForm = seen.names.includes(t('common.saving')) && { fields: seen.fields, t };

    return { ...seen, t, stored, inChildView, checked };
  };
}
