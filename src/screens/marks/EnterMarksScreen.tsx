import { StyleSheet, View } from 'react-native';
import { GoBackIfDeleted, SaveFooter, Screen } from '#/components/layout/Screen';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { wordingFor } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { GoalActions } from './components/GoalActions';
import { GrowOnlyView } from './components/GrowOnlyView';
import { MarkRows } from './components/MarkRows';
import { MarksDraft, useMarksDraft } from './components/MarksDraft';
import { SaveOutcome } from './components/SaveOutcome';
import { SavePreview } from './components/SavePreview';
import { usePinning } from './hooks/usePinning';

function Footer() {
  const { error, saving, save } = useMarksDraft();
  return <SaveFooter error={error} saving={saving} onSave={save} />;
}

export function EnterMarksScreen({ route }: ScreenProps<'EnterMarks'>) {
  const t = useT();
  const selection = useChallenge(route.params.id);
  const { previewPinned, outcomePinned, onBodyLayout, onPartLayout } = usePinning();
  if (!selection) return <GoBackIfDeleted />;

  const preview = (
    <View
      style={!previewPinned && styles.unpinned}
      onLayout={(event) => onPartLayout('preview', event)}
    >
      <SavePreview />
    </View>
  );
  const outcome = (
    <View onLayout={(event) => onPartLayout('outcome', event)}>
      <SaveOutcome />
    </View>
  );

  return (
    <MarksDraft selection={selection}>
      <Screen
        title={t(`${wordingFor(selection.summary.challenge.category)}.title`)}
        pinned={previewPinned && preview}
        pinnedBottom={outcomePinned && outcome}
        footer={<Footer />}
        onBodyLayout={onBodyLayout}
      >
        {!previewPinned && preview}
        <GrowOnlyView>
          <MarkRows onRowLayout={(event) => onPartLayout('row', event)} />
          {!outcomePinned && outcome}
          <GoalActions />
        </GrowOnlyView>
      </Screen>
    </MarksDraft>
  );
}

// It takes the same height as when pinned, so that the fields stay where they are.
const styles = StyleSheet.create({ unpinned: { marginBottom: -space.xs } });
