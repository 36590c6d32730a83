import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';
import type { Child } from '../../../application/records';
import type { Ranked } from '../../../application/rules/ranking';
import type { Placing } from '../../../application/selectors/boards';
import { Card } from '../../../components/common/Card';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Column } from '../../../components/common/Stacks';
import { useWords } from '../../../hooks/useWords';
import { sayPercent } from '../../../i18n/phrases';
import { BoardRow } from './BoardRow';

interface Props<Entry extends Placing> {
  title: string;
  rows: Ranked<Entry>[];
  sourceOf: (t: TFunction, row: Entry) => string;
  figureOf?: (t: TFunction, value: number) => string;
  /** Children who have no place, and why. */
  unplaced?: { children: Child[]; reason: string };
}

export function RankedBoard<Entry extends Placing>({
  title,
  rows,
  sourceOf,
  figureOf = sayPercent,
  unplaced,
}: Props<Entry>) {
  const t = useWords();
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
            result={{ figure: figureOf(t, row.value), standing: row.standing }}
          />
        ))}
        {unplaced?.children.map((child) => (
          <BoardRow
            key={child.id}
            title={child.name}
            avatarId={child.avatarId}
            source={unplaced.reason}
          />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
