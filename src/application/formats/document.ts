import * as v from 'valibot';
import { settingsSchema, type State } from '../records';
import { readEnvelope, writeEnvelope } from './envelope';

const headerSchema = v.object({ settings: settingsSchema });

export const writeDocument = ({ settings, records }: State) => writeEnvelope({ settings }, records);

export const readDocument = (text: string) => readEnvelope(text, headerSchema);
