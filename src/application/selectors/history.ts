import { applyFilter, filterChoiceOf, type CategoryFilter } from '../rules/categoryFilter';
import { hasResult } from '../rules/personalBest';
import type { SubjectLine } from '../rules/summary';
import { averageValue, trendOf, type ResultValue } from '../rules/trend';
import type { Profile } from './family';
import { selectSubjectResults } from './subjectBoards';

/** A finished challenge's average, or with `line` one subject's result. */
export type HistoryEntry = ResultValue & { line?: SubjectLine };

interface HistoryQuery {
  subject?: string;
  filter?: CategoryFilter;
  today: number;
}

/** A child's finished challenges, or all their results in one subject, newest first. */
export function selectHistory(profile: Profile, { subject, filter, today }: HistoryQuery) {
  const all: HistoryEntry[] = subject
    ? selectSubjectResults(profile, subject)
    : profile.finished.map(averageValue);
  const summaries = all.map(({ summary }) => summary);
  const filters = filterChoiceOf(summaries, filter);
  const shown = new Set(applyFilter(summaries, filters.selected));
  const entries = all.filter(({ summary }) => shown.has(summary));
  const marked = entries.filter(({ summary }) => hasResult(summary));
  return { filters, entries, trend: trendOf(marked, today) };
}
