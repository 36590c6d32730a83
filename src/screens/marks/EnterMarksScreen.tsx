import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { marksTargets } from '#/application/forms/marksForm';
import { isRunning } from '#/application/rules/summary';
import { Column } from '#/components/common/Stacks';
import { GoBackIfDeleted, SaveFooter, Screen } from '#/components/layout/Screen';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { wordingFor } from '#/i18n/format';
import { CARD_GAP } from '#/theme/metrics';
import { MarkRows } from './components/MarkRows';
import {
  NewPaperQuestion,
  NextChallengeFields,
  TargetSwitch,
} from './components/NextChallengeChoice';
import { GoalActions, SaveOutcome, SavePreview } from './components/SavePreview';
import { MarksFormProvider, useMarksForm } from './hooks/useMarksForm';
import { usePinning } from './hooks/usePinning';

const ROOM_FOR_AN_ERROR = 40;

function TitledScreen(props: Omit<ComponentProps<typeof Screen>, 'title'>) {
  const t = useT();
  const { summary, draft } = useMarksForm();
  const { challenge } = summary;
  const whileRunning =
    draft.target === 'yesterday'
      ? 'habit.yesterdayTitle'
      : (`${wordingFor(challenge.category)}.title` as const);
  return (
    <Screen {...props} title={t(isRunning(challenge) ? whileRunning : 'detail.correctMarks')} />
  );
}

function Footer() {
  const { error, saving, save, asking } = useMarksForm();
  return (
    <>
      <SaveFooter error={error} saving={saving} onSave={save} />
      {asking && <NewPaperQuestion />}
    </>
  );
}

/** Keeps its greatest height. A list scrolled to its end would otherwise slide as an error clears. */
function GrowOnlyView({ children }: { children: ReactNode }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={[styles.fields, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </View>
  );
}

export function EnterMarksScreen({ route: { params } }: ScreenProps<'EnterMarks'>) {
  const selection = useChallenge(params.id);
  const { previewPinned, switchPinned, outcomePinned, onBodyLayout, onPartLayout } = usePinning();
  if (!selection) return <GoBackIfDeleted />;

  const targets = marksTargets(selection.summary);
  const targetSwitch = targets.length > 1 && (
    <View onLayout={(event) => onPartLayout('switch', event)}>
      <TargetSwitch targets={targets} />
    </View>
  );
  const preview = (
    <View onLayout={(event) => onPartLayout('preview', event)}>
      <SavePreview />
    </View>
  );
  const outcome = (
    <View onLayout={(event) => onPartLayout('outcome', event)}>
      <SaveOutcome />
    </View>
  );

  return (
    <MarksFormProvider selection={selection} params={params}>
      <TitledScreen
        pinned={
          previewPinned && (
            <Column>
              {switchPinned && targetSwitch}
              {preview}
            </Column>
          )
        }
        pinnedBottom={outcomePinned && outcome}
        footer={<Footer />}
        onBodyLayout={onBodyLayout}
      >
        {!switchPinned && targetSwitch}
        {!previewPinned && preview}
        <GrowOnlyView>
          <NextChallengeFields />
          <MarkRows onRowLayout={(event) => onPartLayout('row', event)} />
          {!outcomePinned && outcome}
          <GoalActions />
        </GrowOnlyView>
      </TitledScreen>
    </MarksFormProvider>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: CARD_GAP,
    paddingBottom: ROOM_FOR_AN_ERROR,
    // As a part is unpinned, a browser would scroll too, and take the focused field out of view.
    overflowAnchor: 'none',
  } as ViewStyle,
});
