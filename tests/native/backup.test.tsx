import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Family, showcase } from '../support/family';
import { control, launch, pass, tap } from './phone';

const picks = (file) =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, size: null }],
  });

it('shares one dated file from the cache, and restores it on another phone', async () => {
  const family = showcase().do({
    type: 'child/save',
    id: 'Nimal',
    name: 'ප්‍රියංකා 🎈',
    avatarId: 'avatar-03',
  });
  await launch(family);
  await tap('Settings', 'tab');
  fireEvent.press(control('Save backup'));
  await tap('Save backup');
  expect(shareAsync.mock.calls).toEqual([
    [expect.stringMatching(/cache\/backups\/study-rewards-2026-03-0\d\.json$/), expect.anything()],
  ]);
  screen.unmount();

  const received = new File(Paths.cache, 'received.bin');
  await received.write(`\ufeff${await new File(shareAsync.mock.calls[0][0]).text()}`);
  const { stored } = await launch(new Family());
  picks(received);
  await tap('Restore backup');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  await tap('Replace all data');
  expect(stored()).toMatchObject(JSON.parse(JSON.stringify(family.state.records)));
});

it('takes a closed picker as no error, and a picture as no backup', async () => {
  await launch(new Family());
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Restore backup');
  expect(screen.queryByText(/valid backup|could not/)).toBeNull();

  const picture = new File(Paths.cache, 'picture.png');
  await picture.write(Uint8Array.of(0x89, 0x50, 0xff));
  picks(picture);
  await tap('Restore backup');
  await pass();
  expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
});
