import { LANGUAGES } from '#/application/catalogue';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { usePrompt } from '#/hooks/useOverlays';
import { useStore } from '#/hooks/useStore';
import { LANGUAGE_NAMES } from '#/i18n/translator';

export function LanguageRow() {
  const t = useT();
  const prompt = usePrompt();
  const dispatch = useDispatch();
  const chosen = useStore(({ settings }) => settings.language);
  const names = { system: t('settings.systemLanguage'), ...LANGUAGE_NAMES };

  const choose = () =>
    prompt({
      title: t('settings.language'),
      choices: (['system', ...LANGUAGES] as const).map((language) => ({
        label: names[language],
        selected: language === chosen,
        onPress: () => dispatch({ type: 'language/choose', language }),
      })),
    });

  return (
    <ListRow
      leading={<Icon name="language-outline" />}
      title={t('settings.language')}
      detail={names[chosen]}
      onPress={choose}
    />
  );
}
