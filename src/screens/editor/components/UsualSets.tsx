import { StyleSheet } from 'react-native';
import { addSet, namesWithinPlan, offeredSets } from '#/application/forms/draftEdits';
import { FREE_LIMITS } from '#/application/rules/plan';
import { CardButton } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Column } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useOverlays, type Prompt } from '#/hooks/useOverlays';
import { usePlan } from '#/hooks/usePlan';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useStore';
import { joinWithCommas, listWordingFor } from '#/i18n/format';
import { useEditor } from './EditorProvider';

/** The category's usual subjects or tasks, each set added in one tap. */
export function UsualSets() {
  const t = useT();
  const language = useLanguage();
  const plan = usePlan();
  const { prompt } = useOverlays();
  const { newId } = useServices();
  const { draft, stored, edit } = useEditor();
  const withinLimit = useWithinLimit('subjects', draft.category);

  const add = (names: string[]) => edit(addSet(names.map((name) => ({ id: newId(), name }))));

  function addWithinPlan(names: string[]) {
    const fitting = namesWithinPlan(draft, names, plan, stored?.subjects);
    const leftOut = names.filter((name) => !fitting.includes(name));
    if (leftOut.length === 0) return add(names);

    function addAll() {
      add(fitting);
      void withinLimit(false, () => add(leftOut));
    }

    const choices: Prompt['choices'] = [
      { label: t('editor.addAllWithPremium'), kind: 'outline', onPress: addAll },
    ];
    if (fitting.length > 0) {
      const label = t('editor.addWhatFits', { count: fitting.length });
      choices.unshift({ label, kind: 'primary', onPress: () => add(fitting) });
    }
    prompt({
      title: t(`${listWordingFor(draft.category)}.freeLimit`, { limit: FREE_LIMITS.subjects }),
      lines: [t('editor.leftOut', { names: joinWithCommas(...leftOut) })],
      choices,
    });
  }

  return offeredSets(draft, language).map(({ id, names }) => (
    <CardButton
      key={id}
      label={joinWithCommas(t(`usualSet.${id}`), ...names)}
      onPress={() => addWithinPlan(names)}
      style={styles.set}
    >
      <Icon name="add" size={22} />
      <Column gap="none" grow>
        <Text variant="label" color="brown">
          {t(`usualSet.${id}`)}
        </Text>
        <Caption>{joinWithCommas(...names)}</Caption>
      </Column>
    </CardButton>
  ));
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', padding: 12 },
});
