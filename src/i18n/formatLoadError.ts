import type { TFunction } from 'i18next';
import type { LoadError } from '#/application/formats/loadError';
import { MAX_FILE_MB } from '#/application/ranges';

export const formatLoadError = (t: TFunction, loadError: LoadError) =>
  t(`loadError.${loadError.cause}`, {
    size: MAX_FILE_MB,
    where: 'where' in loadError ? loadError.where : '',
  });
