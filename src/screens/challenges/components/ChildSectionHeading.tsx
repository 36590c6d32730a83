import type { TFunction } from 'i18next';
import type { ChildSection } from '#/application/selectors/challengeList';
import { ChildHeading } from '#/components/ChildHeading';
import { Chip } from '#/components/common/Chip';
import { joinWithCommas } from '#/i18n/format';

interface Props extends ChildSection {
  t: TFunction;
  onToggle: () => void;
}

export function ChildSectionHeading({ t, child, count, fold, onToggle }: Props) {
  const text =
    fold === 'folded' ? t('challenges.showAll', { total: count }) : t('challenges.showFewer');
  return (
    <ChildHeading child={child}>
      {fold && <Chip text={text} label={joinWithCommas(text, child.name)} onPress={onToggle} />}
    </ChildHeading>
  );
}
