import { CATEGORIES, isHabit, type Category } from '../catalogue';
import { hasResult } from './personalBest';
import type { ChallengeSummary } from './summary';

/** School is every category but reading and chores. */
export type CategoryFilter = 'all' | 'school' | Category;

export interface FilterChoice {
  options: CategoryFilter[];
  selected: CategoryFilter;
}

export const applyFilter = (summaries: ChallengeSummary[], filter: CategoryFilter) =>
  summaries.filter(({ challenge: { category } }) =>
    filter === 'school' ? !isHabit(category) : filter === 'all' || filter === category,
  );

/** The filters that have a result to show, and the one in use: `chosen` while it is among them. */
export function filterChoiceOf(
  summaries: ChallengeSummary[],
  chosen: CategoryFilter | undefined,
): FilterChoice {
  const used = summaries.filter(hasResult).map(({ challenge }) => challenge.category);
  const habits = used.filter(isHabit).length;
  const offersSchool = habits > 0 && used.length - habits >= 2;
  const options: CategoryFilter[] = offersSchool ? ['all', 'school'] : ['all'];
  options.push(...CATEGORIES.filter((category) => used.includes(category)));
  const selected = options.find((option) => option === chosen);
  return { options, selected: selected ?? (offersSchool ? 'school' : 'all') };
}
