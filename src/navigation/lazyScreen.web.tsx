import { Asset } from 'expo-asset';
import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AVATAR_PICTURES } from '#/theme/avatars';
import type * as LaterScreens from './lazyScreens';

type Screens = typeof LaterScreens;

let fetched: Screens | undefined;
const fetchScreens = async () => (fetched = await import('./lazyScreens'));

/** A screen's `getComponent`. It does without `lazy`, whose fallback React holds for 300 ms. */
export function lazyScreen(name: keyof Screens) {
  function LaterScreen(props: object) {
    const [screens, setScreens] = useState(fetched);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!screens) fetchScreens().then(setScreens, showBoundary);
    }, [screens, showBoundary]);
    const Screen = screens?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  }
  return () => LaterScreen;
}

/** The browser keeps a picture at hand for as long as an element holds it. */
let heldPictures: HTMLImageElement[] | undefined;

function fetchAssets() {
  heldPictures ??= AVATAR_PICTURES.map((picture) =>
    Object.assign(new Image(), { src: Asset.fromModule(picture).uri }),
  );
  // Whatever fails here is fetched again when it is needed.
  void Promise.allSettled([fetchScreens(), ...Array.from(document.fonts, (face) => face.load())]);
}

const AFTER_FIRST_SCREEN_MS = 100;

/** Fetches all that the first screen did without, so that the app then works offline. */
export const prefetchAssets = () => void setTimeout(fetchAssets, AFTER_FIRST_SCREEN_MS);
