import type { Standing } from '../application/rules/standing';
import { useWords } from '../hooks/useWords';
import { sayMarked, sayNeed } from '../i18n/phrases';
import { Note } from './common/Note';

/** What is still needed, on a hero card. */
export function NeedLine({ standing }: { standing: Standing }) {
  const t = useWords();
  const marked = standing.reached ? undefined : sayMarked(t, standing);
  const need = sayNeed(t, standing);
  return <Note color="onBrown">{marked ? t('need.afterMarked', { marked, need }) : need}</Note>;
}
