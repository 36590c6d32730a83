import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { writeDocument } from '#/application/formats/document';
import { deviceStorage } from '#/services/storage/deviceStorage';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { Family } from '../support/family';
import { control, goToBackground, launchOn, pass, tap, tapLast } from './phone';

const folder = new Directory(Paths.document, 'large-values');
const SMALL = 1;
const LARGE = 600_000;

/** A document of these children. One long id makes it as large as years of marks would. */
function documentOf(idLength, ...names) {
  const family = new Family().premium();
  family.do({ type: 'child/save', id: 'ක'.repeat(idLength), name: 'Kavi', avatarId: 'avatar-01' });
  return writeDocument(names.reduce((sofar, name) => sofar.child(name), family).state);
}

const workingRead = AsyncStorage.getItem.getMockImplementation();

beforeEach(async () => {
  AsyncStorage.getItem.mockReset().mockImplementation(workingRead);
  await AsyncStorage.clear();
  if (folder.exists) folder.delete();
});

if (Platform.OS === 'android') {
  it('opens version 1’s pointer, and then outlasts an emptied database', async () => {
    folder.create();
    await new File(folder, 'study-rewards_9b1deb4d-3b7d').write('old');
    await AsyncStorage.setItem('study-rewards', 'file:study-rewards_9b1deb4d-3b7d');
    expect(await deviceStorage.get('study-rewards')).toBe('old');

    await deviceStorage.set('study-rewards', 'නව');
    await AsyncStorage.clear();
    expect([await deviceStorage.get('study-rewards'), folder.list().length]).toEqual(['නව', 1]);
  });

  describe.each([
    ['small', SMALL, 0],
    ['large', LARGE, 60_000],
  ])('a %s document', (_, size, clearedWithin) => {
    beforeEach(() => deviceStorage.set(DOCUMENT_KEY, documentOf(size, 'Nimal')));

    it('opens from the private file when the key cannot be read', async () => {
      AsyncStorage.getItem.mockRejectedValue(new Error('locked'));
      await launchOn(deviceStorage);
      expect(control('Edit Nimal')).toBeOnTheScreen();
    });

    it('leaves no copy of a deleted child', async () => {
      await launchOn(deviceStorage);
      await tap('Edit Nimal');
      await tap('Delete');
      await tapLast('Delete');
      await pass(clearedWithin);
      const texts = await Promise.all(folder.list().map((file) => file.text()));
      texts.push(await AsyncStorage.getItem(DOCUMENT_KEY));
      expect(texts.map((text) => text.includes('Nimal'))).toEqual([false, false]);
    });
  });

  it.each([
    ['empties', () => ''],
    ['shortens', (text) => text.slice(0, text.lastIndexOf('}', text.length - 2) + 1)],
  ])('opens the save before when a power cut %s a large document’s file', async (_, cut) => {
    await deviceStorage.set(DOCUMENT_KEY, documentOf(LARGE, 'Nimal'));
    await jest.advanceTimersByTimeAsync(60_000);
    await deviceStorage.set(DOCUMENT_KEY, documentOf(LARGE, 'Nimal', 'Sanduni'));
    const newest = new File(
      folder,
      (await AsyncStorage.getItem(DOCUMENT_KEY)).replace('file:', ''),
    );
    await newest.write(cut(await newest.text()));
    jest.clearAllTimers();
    await launchOn(deviceStorage);
    expect(control('Edit Nimal')).toBeOnTheScreen();
  });
} else {
  it('keeps no file, since iCloud would upload it', async () => {
    const text = documentOf(LARGE);
    await deviceStorage.set(DOCUMENT_KEY, text);
    expect((await deviceStorage.get(DOCUMENT_KEY)) === text).toBe(true);
    expect([await deviceStorage.keys(), folder.exists]).toEqual([[DOCUMENT_KEY], false]);
  });

  it('takes no null after a failed read for a fresh install, and writes nothing then', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('locked'));
    await launchOn(deviceStorage);
    await tap('Try again');
    await goToBackground();
    expect(screen.getByText('Your saved records can’t be opened')).toBeOnTheScreen();
    expect(await deviceStorage.keys()).toEqual([]);
  });
}
