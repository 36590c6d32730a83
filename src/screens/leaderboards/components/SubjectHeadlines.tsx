import { StyleSheet } from 'react-native';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { selectSubjectHeadlines, type SubjectRun } from '#/application/selectors/subjectBoards';
import { Avatar } from '#/components/Avatar';
import { HeroCard } from '#/components/common/Card';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { isolateDirection, joinWithCommas } from '#/i18n/format';

/** Each child's biggest fall and biggest rise, in words that the child may read too. */
export function SubjectHeadlines({
  headlines,
}: {
  headlines: ReturnType<typeof selectSubjectHeadlines>;
}) {
  const t = useT();
  const language = useLanguage();
  const { width } = useBreakpoints();
  const formatRuns = (runs: SubjectRun[]) => ({
    subjects: joinWithCommas(
      ...runs.map(
        ({ name, values }) =>
          `${isolateDirection(subjectNameIn(language, name))} ${values.join('\u00a0→\u00a0')}`,
      ),
    ),
  });

  if (headlines.length === 0) return <Caption>{t('boards.needsSecondMark')}</Caption>;
  return (
    <HeroCard style={styles.hero}>
      {headlines.map(({ child, falls, rises }) => (
        <Row key={child.id}>
          {width === 'large' && <Avatar avatarId={child.avatarId} size={36} />}
          <Column gap="none" grow>
            <FitText variant="label" color="onBrown">
              {child.name}
            </FitText>
            {falls.length > 0 && (
              <FitText variant="caption" color="onBrown">
                {t('boards.fall', formatRuns(falls))}
              </FitText>
            )}
            {rises.length > 0 && (
              <FitText variant="caption" color="gold">
                {t('boards.rise', formatRuns(rises))}
              </FitText>
            )}
            {falls.length + rises.length === 0 && (
              <Caption color="onBrown">{t('boards.steady')}</Caption>
            )}
          </Column>
        </Row>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ hero: { padding: 14, gap: 12 } });
