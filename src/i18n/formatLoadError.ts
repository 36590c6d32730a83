import type { TFunction } from 'i18next';
import type { LoadError } from '#/application/formats/loadError';
import { MAX_FILE_MB } from '#/application/ranges';

export const formatLoadError = (t: TFunction, { cause }: LoadError) =>
  t(`loadError.${cause}`, { size: MAX_FILE_MB });
