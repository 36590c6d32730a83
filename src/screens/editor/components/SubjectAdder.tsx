import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from '#/application/catalogue';
import type { SubjectRow } from '#/application/forms/challengeForm';
import type { Profile } from '#/application/selectors/family';
import { selectSubjectNames, withoutTaken } from '#/application/selectors/suggestions';
import { Chip } from '#/components/common/Chip';
import { ErrorText } from '#/components/common/Field';
import { Column, Row } from '#/components/common/Stacks';
import { useLanguage } from '#/hooks/useLanguage';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { listWordingFor } from '#/i18n/format';

interface Props {
  profile: Profile;
  category: Category;
  rows: SubjectRow[];
  error?: string;
  onAdd: (name: string) => void;
}

const NameChip = memo(function NameChip({ name, onAdd }: { name: string; onAdd: Props['onAdd'] }) {
  const { t } = useTranslation();
  return (
    <Chip label={t('editor.addNamed', { name })} text={`+ ${name}`} onPress={() => onAdd(name)} />
  );
});

/** The quick-add chips, and one for a subject of any name. */
export function SubjectAdder({ profile, category, rows, error, onAdd }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const withinLimit = useWithinLimit('subjects', rows.length);
  const names = selectSubjectNames(profile, category, language);
  const add = (name: string) => withinLimit(() => onAdd(name));
  const addAny = t(`${listWordingFor(category)}.add`);

  return (
    <Column>
      <Row wrap>
        {withoutTaken(names, rows).map((name) => (
          <NameChip key={name} name={name} onAdd={add} />
        ))}
        <Chip label={addAny} text={`+ ${addAny}`} onPress={() => add('')} />
      </Row>
      <ErrorText>{error}</ErrorText>
    </Column>
  );
}
