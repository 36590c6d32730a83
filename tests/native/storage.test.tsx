import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceStorage } from '#/services/storage/deviceStorage';

const folder = new Directory(Paths.document, 'large-values');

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
} else {
  it('keeps no file, since iCloud would upload it', async () => {
    await deviceStorage.set('study-rewards', 'නව');
    expect([await deviceStorage.keys(), folder.exists]).toEqual([['study-rewards'], false]);
  });
}
