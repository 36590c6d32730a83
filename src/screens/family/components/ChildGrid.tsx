import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../../application/selectors/family';
import { Note } from '../../../components/common/Note';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useRoom } from '../../../hooks/useRoom';
import { useUsage } from '../../../hooks/useUsage';
import { useWords } from '../../../hooks/useWords';
import { dotted } from '../../../i18n/phrases';
import { ChildCard } from './ChildCard';

export function ChildGrid({ family }: { family: Profile[] }) {
  const t = useWords();
  const { cramped } = useRoom();
  const usage = useUsage('children', family.length);
  return (
    <>
      <SectionHeading title={dotted(t('family.children'), usage)} />
      <View style={styles.grid}>
        {family.map((profile) => (
          <View
            key={profile.child.id}
            style={[styles.cell, !cramped && family.length > 1 && styles.half]}
          >
            <ChildCard profile={profile} />
          </View>
        ))}
      </View>
      <Note center>{t('family.avatarHint')}</Note>
    </>
  );
}

const HALF_GAP = 6;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '100%', padding: HALF_GAP },
  half: { width: '50%' },
});
