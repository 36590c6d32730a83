import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { writeBackup } from '#/application/formats/backup';
import { writeDocument } from '#/application/formats/document';
import { Family, showcase } from '../support/family';
import { memoryStorage } from '../support/memoryStorage';
import { control, launch, launchOn, pass, tap, tapLast, type } from './phone';

const picks = (file) =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, size: null }],
  });

const cached = (name) => {
  const folder = new Directory(Paths.cache, name);
  return folder.exists ? folder.list().map((file) => file.name) : [];
};

/** A picked file, where iOS's picker puts its copy. */
async function picksCopyOf(text) {
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  await copy.write(text);
  picks(copy);
}

beforeEach(() => shareAsync.mockClear());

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

it('restores the old data that Settings saves as a file', async () => {
  const copy = writeDocument(showcase().state);
  const { stored } = await launchOn(memoryStorage({ 'study-rewards-unreadable-1': copy }));
  await tap('Settings', 'tab');
  await tap(/^Save old data as a file/);
  picks({ uri: shareAsync.mock.lastCall[0] });
  await tap('Restore backup');
  await tap('Replace all data');
  expect(stored().markEntries).toEqual(JSON.parse(copy).markEntries);
  expect(screen.queryByText('Save old data as a file')).not.toBeOnTheScreen();
});

it('says what a restore would lose, and saves a backup first without closing the question', async () => {
  await launch(showcase().marks('Year-end test', { History: 30 }).give('Term 1 test/Story book'));
  await tap('Settings', 'tab');
  await picksCopyOf(writeBackup(showcase().state.records, new Date()).text);
  await tap('Restore backup');
  expect(screen.getByText(/^1 mark on this phone is not in the backup/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 Given tick on this phone is not in the backup/)).toBeOnTheScreen();
  await tap('Save a backup first');
  const safety = JSON.parse(await new File(shareAsync.mock.lastCall[0]).text());
  expect(safety.markEntries).toHaveLength(23);
  expect(control('Replace all data')).toBeOnTheScreen();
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

it('says when a backup was last made, which a share sheet that fails does not change', async () => {
  await launch(showcase());
  await tap('Settings', 'tab');
  shareAsync.mockRejectedValueOnce(new Error('no app to share with'));
  await tap('Save backup');
  expect(screen.getByText('The file could not be made. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('No backup made yet.')).toBeOnTheScreen();

  jest.setSystemTime(new Date(2026, 2, 4, 7, 5));
  await tap('Save backup');
  expect(screen.getByText(/^Last backup made 4 Mar 2026, 07:05/)).toBeOnTheScreen();
});

it('makes no file when there are no records', async () => {
  await launch(new Family());
  await tap('Settings', 'tab');
  await tap('Save backup');
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('clears the saved backup from the cache when a child is deleted', async () => {
  await launch(showcase());
  await tap('Settings', 'tab');
  await tap('Save backup');
  await tap('Family', 'tab');
  await tap('Edit Nimal');
  await tap('Delete');
  expect(cached('backups')).toHaveLength(1);
  await tapLast('Delete');
  expect(screen.getByText('Nimal deleted')).toBeOnTheScreen();
  expect(cached('backups')).toEqual([]);
});

it('clears a picked copy once it is read, and an earlier backup once it is restored over', async () => {
  await launch(showcase());
  await tap('Settings', 'tab');
  await tap('Save backup');
  jest.setSystemTime(Date.now() + 61 * 60_000);
  await picksCopyOf(writeBackup(new Family().child('Kavi').state.records, new Date()).text);
  await tap('Restore backup');
  expect([cached('DocumentPicker').length, cached('backups').length]).toEqual([0, 1]);
  await tap('Replace all data');
  expect(cached('backups')).toEqual([]);

  await pass(9900);
  expect(control('Undo')).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('takes Undo away as soon as records change', async () => {
  await launch(new Family());
  await picksCopyOf(writeBackup(new Family().child('Kavi').state.records, new Date()).text);
  await tap('Restore backup');
  await tap('Replace all data');
  await tap('Add child');
  type('Name', 'Nimal');
  expect(control('Undo')).toBeOnTheScreen();
  await tap('Save');
  expect(control('Edit Nimal')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});
