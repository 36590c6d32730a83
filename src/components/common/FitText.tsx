import type { ComponentProps } from 'react';
import { Text } from './Text';

/** At the usual text size, shorter words fit any box in the app. */
const LONG_WORD = /\S{7}/;

/** Text that may hold a name, which must not be split. A short one is not even measured. */
export const FitText = (props: ComponentProps<typeof Text> & { children: string }) => (
  <Text {...props} fit={LONG_WORD.test(props.children)} />
);
