import { Asset } from 'expo-asset';
import { AVATAR_PICTURES } from './avatars';

/** The browser keeps a picture at hand for as long as an element holds it. */
let heldPictures: HTMLImageElement[] | undefined;

/** Fetches the pictures and fonts that the first screen did without, so that the app works offline. */
export function prefetchAssets() {
  heldPictures ??= AVATAR_PICTURES.map((picture) =>
    Object.assign(new Image(), { src: Asset.fromModule(picture).uri }),
  );
  void Promise.allSettled(Array.from(document.fonts, (face) => face.load()));
}
