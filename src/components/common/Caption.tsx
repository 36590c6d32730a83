import type { ComponentProps } from 'react';
import { Text } from './Text';

/** Small, quiet text. */
export const Caption = (props: ComponentProps<typeof Text>) => (
  <Text variant="caption" color="quiet" {...props} />
);
