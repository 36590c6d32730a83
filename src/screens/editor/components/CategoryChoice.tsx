import { useTranslation } from 'react-i18next';
import { CATEGORIES, type Category } from '#/application/catalogue';
import { Chip } from '#/components/common/Chip';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';

export function CategoryChoice({
  value,
  onChange,
}: {
  value: Category;
  onChange: (category: Category) => void;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label">{t('editor.category')}</Text>
      <Row wrap role="radiogroup" aria-label={t('editor.category')}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`category.${category}`)}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </Column>
  );
}
