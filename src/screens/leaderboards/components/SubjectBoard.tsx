import type { Ranked } from '#/application/rules/ranking';
import { subjectNameIn } from '#/application/rules/subjectNames';
import type { SubjectEntry } from '#/application/selectors/boards';
import { useLanguage } from '#/hooks/useLanguage';
import { formatSubjectSource } from '../sources';
import { RankedBoard } from './RankedBoard';

export function SubjectBoard({ name, rows }: { name: string; rows: Ranked<SubjectEntry>[] }) {
  const language = useLanguage();
  return (
    <RankedBoard title={subjectNameIn(language, name)} rows={rows} sourceOf={formatSubjectSource} />
  );
}
