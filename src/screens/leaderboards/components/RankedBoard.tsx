import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Child } from '#/application/records';
import type { Ranked } from '#/application/rules/ranking';
import type { LeaderboardEntry } from '#/application/selectors/boards';
import { Card } from '#/components/common/Card';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { formatPercent } from '#/i18n/format';
import { BoardRow } from './BoardRow';

interface Props<Entry extends LeaderboardEntry> {
  title: string;
  rows: Ranked<Entry>[];
  sourceOf: (t: TFunction, row: Entry) => string;
  figureOf?: (t: TFunction, value: number) => string;
  /** Children who have no place, and why. */
  unranked?: { children: Child[]; reason: string };
}

export function RankedBoard<Entry extends LeaderboardEntry>({
  title,
  rows,
  sourceOf,
  figureOf = formatPercent,
  unranked,
}: Props<Entry>) {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {rows.map((row) => (
          <BoardRow
            key={row.child.id}
            title={row.child.name}
            avatarId={row.child.avatarId}
            place={row}
            source={sourceOf(t, row)}
            result={{ figure: figureOf(t, row.value), summary: row.summary }}
          />
        ))}
        {unranked?.children.map((child) => (
          <BoardRow
            key={child.id}
            title={child.name}
            avatarId={child.avatarId}
            source={unranked.reason}
          />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
