import { subjectNameIn } from '#/application/rules/subjectNames';
import type { Profile } from '#/application/selectors/family';
import {
  selectBiggestChanges,
  type SubjectChange,
  type SubjectRanking,
} from '#/application/selectors/subjectBoards';
import { Avatar } from '#/components/Avatar';
import { HeroCard } from '#/components/common/Card';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { formatChange } from '#/i18n/format';

/** Each child's biggest rise and biggest fall, in words that the child may read too. */
export function BiggestChanges({
  family,
  boards,
}: {
  family: Profile[];
  boards: SubjectRanking[];
}) {
  const t = useT();
  const language = useLanguage();
  const { width } = useBreakpoints();
  const changes = selectBiggestChanges(family, boards);
  const valuesOf = ({ name, value }: SubjectChange) => ({
    subject: subjectNameIn(language, name),
    change: formatChange(t, value),
  });

  return (
    <Column>
      <HeroCard>
        <Text variant="section" color="onBrown" heading={2}>
          {t('boards.sinceLast')}
        </Text>
        {changes.map(({ child, rise, fall }) => (
          <Row key={child.id}>
            {width !== 'small' && <Avatar avatarId={child.avatarId} size={36} />}
            <Column gap="none" grow>
              <FitText variant="label" color="onBrown">
                {child.name}
              </FitText>
              {rise && <Caption color="gold">{t('boards.rise', valuesOf(rise))}</Caption>}
              {fall && <Caption color="onBrown">{t('boards.fall', valuesOf(fall))}</Caption>}
              {!rise && !fall && <Caption color="onBrown">{t('boards.steady')}</Caption>}
            </Column>
          </Row>
        ))}
        {changes.length === 0 && <Caption color="onBrown">{t('boards.needsSecondMark')}</Caption>}
      </HeroCard>
      <Caption>{t('boards.rowHint')}</Caption>
    </Column>
  );
}
