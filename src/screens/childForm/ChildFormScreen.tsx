import { useState } from 'react';
import { AVATAR_IDS } from '#/application/catalogue';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { readChildName } from '#/application/handlers/children';
import type { Child } from '#/application/records';
import type { Profile } from '#/application/selectors/family';
import { selectUnusedAvatar } from '#/application/selectors/suggestions';
import { Avatar } from '#/components/Avatar';
import { Button } from '#/components/common/Button';
import { Column } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { SaveFooter } from '#/components/layout/SaveFooter';
import { Screen } from '#/components/layout/Screen';
import { PictureRadioGroup } from '#/components/PictureRadioGroup';
import { WrappingField } from '#/components/WrappingInput';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { usePrompt } from '#/hooks/useOverlays';
import { useServices } from '#/hooks/useServices';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useFamily } from '#/hooks/useStore';
import { useUndoToast } from '#/hooks/useUndoToast';

export function ChildFormScreen({ navigation, route }: ScreenProps<'ChildForm'>) {
  const t = useT();
  const { newId, backupFiles } = useServices();
  const showUndoToast = useUndoToast();
  const prompt = usePrompt();
  const family = useFamily();
  const profile = family.find(({ child }) => child.id === route.params.id);
  const [start] = useState(
    () => profile?.child ?? { id: newId(), name: '', avatarId: selectUnusedAvatar(family) },
  );
  const [name, setName] = useState(start.name);
  const [avatarId, setAvatarId] = useState(start.avatarId);
  const form = useForm({
    values: { name, avatarId },
    fieldErrors: fieldErrorsOf(readChildName(name)),
  });

  const save = () =>
    form.submit({ type: 'child/save', id: start.id, name, avatarId }, navigation.goBack);

  function onDeleted(child: Child) {
    navigation.goBack();
    backupFiles.clearCache('offered');
    backupFiles.clearCache('picked');
    showUndoToast({
      done: t('deletion.childDone', { name: child.name }),
      undone: t('deletion.childUndone', { name: child.name }),
    });
  }

  const askToDelete = ({ child, challenges }: Profile) =>
    prompt({
      title: t('deletion.childTitle', { name: child.name }),
      lines: [
        challenges.length > 0
          ? t('deletion.childBody', { count: challenges.length })
          : t('deletion.childAlone'),
      ],
      choices: [
        {
          label: t('common.delete'),
          kind: 'danger',
          onPress: () =>
            form.submit({ type: 'child/delete', id: child.id }, () => onDeleted(child)),
        },
      ],
    });

  return (
    <Screen
      title={t(route.params.id ? 'child.editTitle' : 'family.addChild')}
      footer={<SaveFooter error={form.error} onSave={save} />}
    >
      <WrappingField
        {...form.field('name')}
        label={t('child.name')}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!profile}
      />
      <Column gap="xs">
        <Text variant="label">{t('child.avatar')}</Text>
        <PictureRadioGroup
          label={t('child.avatar')}
          options={AVATAR_IDS}
          value={avatarId}
          nameOf={(_, index) => t('child.avatarNumber', { number: index + 1 })}
          draw={(option) => <Avatar avatarId={option} size={56} />}
          onChange={setAvatarId}
        />
      </Column>
      {profile && (
        <Button kind="danger" label={t('common.delete')} onPress={() => askToDelete(profile)} />
      )}
    </Screen>
  );
}
