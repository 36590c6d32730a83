import { en, type Messages } from './en';

export const si: Messages = en;
