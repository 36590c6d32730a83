import { isFutureDated } from '#/application/rules/summary';
import type { HistoryEntry } from '#/application/selectors/history';
import { CardButton } from '#/components/common/Card';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { FutureDateFlag } from '#/components/FutureDateFlag';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatPercent, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';

export function HistoryRow({ entry, today }: { entry: HistoryEntry; today: number }) {
  const t = useT();
  const navigation = useStackNavigation();
  const { value, summary, line } = entry;
  const { id, title, category } = summary.challenge;

  const about = joinWithDots(formatDate(t, summary.date), t(`category.${category}`));
  const figure = summary.marked > 0 && formatPercent(t, value);
  const meaning = line?.entry
    ? t('history.mark', { mark: line.entry.mark, max: line.subject.maxMark })
    : t(figure ? 'figures.average' : 'history.noMarks');
  const misdated = isFutureDated(summary, today);

  return (
    <CardButton
      label={joinWithCommas(title, figure, about, meaning, misdated && t('figures.futureDate'))}
      onPress={() => navigation.navigate('ChallengeDetail', { id })}
    >
      <Column gap="none">
        <Row spread>
          <FitText variant="label">{title}</FitText>
          {figure && <Text variant="title">{figure}</Text>}
        </Row>
        <Row spread>
          <Caption>{about}</Caption>
          <Caption>{meaning}</Caption>
        </Row>
        {misdated && <FutureDateFlag />}
      </Column>
    </CardButton>
  );
}
