import { useTranslation } from 'react-i18next';
import type { Category } from '../../../application/catalogue';
import type { SubjectRow } from '../../../application/forms/challengeForm';
import type { Profile } from '../../../application/selectors/family';
import { selectSubjectNames, withoutTaken } from '../../../application/selectors/suggestions';
import { Chip } from '../../../components/common/Chip';
import { ErrorLine } from '../../../components/common/Field';
import { Column, Row } from '../../../components/common/Stacks';
import { useLanguage } from '../../../hooks/useLanguage';
import { useWithinLimit } from '../../../hooks/usePremiumOffer';
import { wordingFor } from '../../../i18n/phrases';

interface Props {
  profile: Profile;
  category: Category;
  rows: SubjectRow[];
  error?: string;
  onAdd: (name: string) => void;
}

/** The quick-add chips, and one for a subject of any name. */
export function SubjectAdder({ profile, category, rows, error, onAdd }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const withinLimit = useWithinLimit('subjects', rows.length);
  const names = selectSubjectNames(profile, category, language);
  const addAny = t(`${wordingFor(category)}.add`);

  return (
    <Column>
      <Row wrap>
        {withoutTaken(names, rows).map((name) => (
          <Chip
            key={name}
            label={t('editor.addNamed', { name })}
            text={`+ ${name}`}
            onPress={() => withinLimit(() => onAdd(name))}
          />
        ))}
        <Chip label={addAny} text={`+ ${addAny}`} onPress={() => withinLimit(() => onAdd(''))} />
      </Row>
      <ErrorLine>{error}</ErrorLine>
    </Column>
  );
}
