import { StyleSheet } from 'react-native';
import {
  addSet,
  addSubjects,
  namesWithinPlan,
  offeredSets,
  withoutSet,
} from '#/application/forms/draftEdits';
import { FREE_LIMITS } from '#/application/rules/plan';
import { withoutTaken } from '#/application/rules/subjectNames';
import { selectSubjectNames, selectSubjectSets } from '#/application/selectors/suggestions';
import type { SubjectSet } from '#/application/subjectCatalogue';
import { CardButton, SectionHeading } from '#/components/common/Card';
import { Chip } from '#/components/common/Chip';
import { ErrorText } from '#/components/common/Field';
import { Icon } from '#/components/common/Icon';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText } from '#/components/common/Text';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useOverlays, type Choice } from '#/hooks/useOverlays';
import { usePlan, useUsage } from '#/hooks/usePlan';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useStore';
import { joinWithCommas, joinWithDots, listWordingFor } from '#/i18n/format';
import { MIN_TOUCH_SIZE, space } from '#/theme/metrics';
import { useEditor } from '../hooks/useEditor';
import { SubjectList } from './SubjectList';

/** The child's own subjects, or the category's usual ones, each set added in one tap. */
function SubjectSets() {
  const t = useT();
  const language = useLanguage();
  const plan = usePlan();
  const { prompt } = useOverlays();
  const { newId } = useServices();
  const { draft, stored, profile, edit } = useEditor();
  const withinLimit = useWithinLimit('subjects', draft.category);

  const add = (rows: SubjectSet['rows']) =>
    edit(addSet(rows.map((row) => ({ id: newId(), ...row }))));

  function addWithinPlan({ rows }: SubjectSet) {
    const names = rows.map(({ name }) => name);
    const fitting = namesWithinPlan(withoutSet(draft), names, plan, stored?.subjects);
    if (fitting.length === rows.length) return add(rows);
    const addFitting = () => add(rows.filter(({ name }) => fitting.includes(name)));

    function addAll() {
      addFitting();
      void withinLimit(false, () => add(rows));
    }

    const choices: Choice[] = [
      { label: t('editor.addAllWithPremium'), kind: 'outline', onPress: addAll },
    ];
    if (fitting.length > 0)
      choices.unshift({
        label: t('editor.addWhatFits', { count: fitting.length }),
        kind: 'primary',
        onPress: addFitting,
      });
    prompt({
      title: t(`${listWordingFor(draft.category)}.freeLimit`, { limit: FREE_LIMITS.subjects }),
      lines: [
        t('editor.leftOut', {
          names: joinWithCommas(...names.filter((name) => !fitting.includes(name))),
        }),
      ],
      choices,
    });
  }

  function renderSet(set: SubjectSet, index: number) {
    const title = t(`usualSet.${set.id}`, { title: set.title ?? '' });
    const names = joinWithCommas(...set.rows.map(({ name }) => name));
    return (
      <CardButton
        key={index}
        label={joinWithCommas(title, names)}
        onPress={() => addWithinPlan(set)}
        style={styles.set}
      >
        <Icon name="add" size={22} />
        <Column gap="none" grow>
          <FitText variant="label" color="brown">
            {title}
          </FitText>
          <FitText variant="caption" color="quiet">
            {names}
          </FitText>
        </Column>
      </CardButton>
    );
  }

  return offeredSets(draft, selectSubjectSets(profile, draft.category, language)).map(renderSet);
}

interface ChipProps {
  name: string;
  label: string;
  fits: boolean;
  onAdd: (name: string, fits: boolean) => void;
}

const AddChip = ({ name, label, fits, onAdd }: ChipProps) => (
  <Chip label={label} text={`+ ${name || label}`} onPress={() => onAdd(name, fits)} />
);

/** A chip for each name that the list lacks, and one that adds a blank row. */
function SubjectChips() {
  const t = useT();
  const language = useLanguage();
  const plan = usePlan();
  const { newId } = useServices();
  const { draft, stored, profile, edit } = useEditor();
  const { category, marked, subjects } = draft;
  const withinLimit = useWithinLimit('subjects', category);
  const add = (name: string, fits: boolean) =>
    withinLimit(fits, () => edit(addSubjects([{ id: newId(), name }])));
  const names = selectSubjectNames(profile, category, language, marked);

  return (
    <Row wrap>
      {[...withoutTaken(names, subjects), ''].map((name) => (
        <AddChip
          key={name}
          name={name}
          label={name ? t('editor.addNamed', { name }) : t(`${listWordingFor(category)}.add`)}
          fits={namesWithinPlan(draft, [name], plan, stored?.subjects).length > 0}
          onAdd={add}
        />
      ))}
    </Row>
  );
}

export function SubjectSection() {
  const t = useT();
  const { form, field } = useEditor();
  const count = form.subjects.length;
  const usage = useUsage('subjects', count);
  const words = listWordingFor(form.category);
  const { error, focusSignal } = field('subjects');
  return (
    <Column>
      <SectionHeading title={joinWithDots(t(`${words}.list`), usage)}>
        {count > 0 && <Caption style={styles.overField}>{t(`${words}.max`)}</Caption>}
      </SectionHeading>
      <ErrorText label={t(`${words}.list`)} focusSignal={focusSignal}>
        {error && t(`${words}.empty`)}
      </ErrorText>
      {count > 0 && <SubjectList />}
      <SubjectSets />
      <SubjectChips />
    </Column>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  overField: { marginLeft: 'auto', marginRight: MIN_TOUCH_SIZE - space.sm },
});
