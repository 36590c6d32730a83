import { useTranslation } from 'react-i18next';
import type { ChildSection } from '#/application/selectors/challengeList';
import { ChildHeading } from '#/components/ChildHeading';
import { Chip } from '#/components/common/Chip';
import { joinWithCommas } from '#/i18n/format';

export function ChildSectionHeading({
  child,
  count,
  fold,
  onToggle,
}: ChildSection & { onToggle: () => void }) {
  const { t } = useTranslation();
  const text =
    fold === 'folded' ? t('challenges.showAll', { total: count }) : t('challenges.showFewer');
  return (
    <ChildHeading child={child}>
      {fold && <Chip text={text} label={joinWithCommas(text, child.name)} onPress={onToggle} />}
    </ChildHeading>
  );
}
