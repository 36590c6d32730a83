import { boards } from './boards';
import { common } from './common';
import { editor } from './editor';
import { family } from './family';
import { gate } from './gate';
import { marks } from './marks';
import { premium } from './premium';
import { storage } from './storage';

/** This translation is model-written and has not been checked by a native speaker. */
export const ta = {
  ...boards,
  ...common,
  ...editor,
  ...family,
  ...gate,
  ...marks,
  ...premium,
  ...storage,
};
