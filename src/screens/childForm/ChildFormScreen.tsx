import { useState } from 'react';
import { AVATAR_IDS } from '#/application/catalogue';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { readChildName } from '#/application/handlers/children';
import type { Profile } from '#/application/selectors/family';
import { selectUnusedAvatar } from '#/application/selectors/suggestions';
import { Avatar } from '#/components/Avatar';
import { Button } from '#/components/common/Button';
import { TextField } from '#/components/common/Field';
import { Column } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { SaveFooter, Screen } from '#/components/layout/Screen';
import { PictureRadioGroup } from '#/components/PictureRadioGroup';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useFamily, useServices } from '#/hooks/useStore';

export function ChildFormScreen({ navigation, route }: ScreenProps<'ChildForm'>) {
  const t = useT();
  const { newId } = useServices();
  const { prompt } = useOverlays();
  const family = useFamily();
  const profile = family.find(({ child }) => child.id === route.params.id);
  const [start] = useState(
    () => profile?.child ?? { id: newId(), name: '', avatarId: selectUnusedAvatar(family) },
  );
  const [{ id, name, avatarId }, setValues] = useState(start);
  const form = useForm({
    setValues,
    changed: name !== start.name || avatarId !== start.avatarId,
    fieldErrors: fieldErrorsOf(readChildName(name)),
  });

  const save = () =>
    form.submit({ type: 'child/save', id, name, avatarId }, { onSaved: navigation.goBack });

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
            form.submit(
              { type: 'child/delete', id: child.id },
              {
                toast: t('deletion.childDone', { name: child.name }),
                undoneToast: t('deletion.childUndone', { name: child.name }),
                onSaved: navigation.goBack,
              },
            ),
        },
      ],
    });

  return (
    <Screen
      title={t(route.params.id ? 'child.editTitle' : 'family.addChild')}
      footer={<SaveFooter error={form.error} saving={form.saving} onSave={save} />}
    >
      <TextField
        {...form.field('name')}
        label={t('child.name')}
        value={name}
        onChangeText={(typed) => form.edit((child) => ({ ...child, name: typed }))}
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
          onChange={(chosen) => form.edit((child) => ({ ...child, avatarId: chosen }))}
        />
      </Column>
      {profile && (
        <Button
          kind="danger"
          label={t('common.delete')}
          disabled={form.saving}
          onPress={() => askToDelete(profile)}
        />
      )}
    </Screen>
  );
}
