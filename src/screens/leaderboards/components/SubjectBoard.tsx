import type { Ranked } from '../../../application/rules/ranking';
import { subjectNameIn } from '../../../application/rules/subjectNames';
import type { SubjectPlacing } from '../../../application/selectors/boards';
import { useLanguage } from '../../../hooks/useLanguage';
import { saySubjectSource } from '../sources';
import { RankedBoard } from './RankedBoard';

export function SubjectBoard({ name, rows }: { name: string; rows: Ranked<SubjectPlacing>[] }) {
  const language = useLanguage();
  return (
    <RankedBoard title={subjectNameIn(language, name)} rows={rows} sourceOf={saySubjectSource} />
  );
}
