import { addSubjects, namesWithinPlan } from '#/application/forms/draftEdits';
import { withoutTaken } from '#/application/rules/subjectNames';
import { selectSubjectNames } from '#/application/selectors/suggestions';
import { Chip } from '#/components/common/Chip';
import { Row } from '#/components/common/Stacks';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useStore';
import { listWordingFor } from '#/i18n/format';
import { useEditor } from './EditorProvider';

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
export function SubjectChips() {
  const t = useT();
  const language = useLanguage();
  const plan = usePlan();
  const { draft, stored, profile, edit } = useEditor();
  const { category, marked, subjects } = draft;
  const { newId } = useServices();
  const withinLimit = useWithinLimit('subjects', category);
  const addSubject = (name: string, fits: boolean) =>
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
          onAdd={addSubject}
        />
      ))}
    </Row>
  );
}
