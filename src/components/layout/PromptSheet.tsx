import type { Prompt } from '#/hooks/useOverlays';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export const PromptSheet = ({ prompt, onClose }: { prompt: Prompt; onClose: () => void }) => (
  <BottomSheet title={prompt.title} closeLabel={prompt.dismissLabel} onClose={onClose}>
    {prompt.lines?.map((line) => (
      <Text key={line} color="quiet">
        {line}
      </Text>
    ))}
    {prompt.choices.map(({ label, kind, onPress, ...row }, index) => {
      const choose = () => {
        onClose();
        onPress();
      };
      return kind ? (
        <Button key={index} kind={kind} label={label} onPress={choose} />
      ) : (
        <ListRow key={index} {...row} title={label} onPress={choose} />
      );
    })}
  </BottomSheet>
);
