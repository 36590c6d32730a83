import type { Prompt } from '#/hooks/useOverlays';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export function PromptSheet({ prompt, onClose }: { prompt: Prompt; onClose: () => void }) {
  const closeThen = (onPress: () => void) => () => {
    onClose();
    onPress();
  };
  const buttons = prompt.choices.map(
    ({ label, kind, onPress }, index) =>
      kind && <Button key={index} kind={kind} label={label} onPress={closeThen(onPress)} />,
  );
  return (
    <BottomSheet
      title={prompt.title}
      closeLabel={prompt.dismissLabel}
      onClose={onClose}
      footer={buttons}
    >
      {prompt.lines?.map((line) => (
        <Text key={line} color="quiet">
          {line}
        </Text>
      ))}
      {prompt.choices.map(
        ({ label, kind, onPress, ...row }, index) =>
          !kind && <ListRow key={index} {...row} title={label} onPress={closeThen(onPress)} />,
      )}
    </BottomSheet>
  );
}
