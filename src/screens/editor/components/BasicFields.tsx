import { isChildFixed } from '#/application/forms/challengeForm';
import { chooseCategory, setFields } from '#/application/forms/draftEdits';
import { TextField } from '#/components/common/Field';
import { useT } from '#/hooks/useLanguage';
import { CategoryChoice } from './CategoryChoice';
import { ChildChoice } from './ChildChoice';
import { useEditor } from './EditorProvider';

/** The child, the category and the title. */
export function BasicFields() {
  const t = useT();
  const { draft, form, stored, field, edit } = useEditor();
  const { error, focusSignal } = field('title');
  return (
    <>
      <ChildChoice
        value={form.childId}
        fixed={isChildFixed(stored)}
        onChange={(childId) => edit(setFields({ childId }))}
      />
      <CategoryChoice
        value={form.category}
        initiallyExpanded={draft.categoryIsNew}
        onChange={(category) => edit(chooseCategory(category))}
      />
      <TextField
        error={error}
        focusSignal={focusSignal}
        label={t('editor.title')}
        value={form.title}
        onChangeText={(title) => edit(setFields({ title }))}
        selectTextOnFocus={draft.title === undefined}
      />
    </>
  );
}
