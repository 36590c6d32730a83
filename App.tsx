import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from './src/navigation/Root';
import { emptyAdSlot } from './src/services/ads/adSlot';
import { deviceBackupFiles } from './src/services/backup/deviceBackupFiles';
import { createLocalBilling } from './src/services/billing/localBilling';
import { createSubscription } from './src/services/billing/subscription';
import type { Services } from './src/services/services';
import { deviceStorage } from './src/services/storage/deviceStorage';
import { createStore } from './src/services/storage/store';

void preventAutoHideAsync();

const store = createStore(deviceStorage, randomUUID);
const billing = createLocalBilling(store);

const services: Services = {
  store,
  subscription: createSubscription(billing, store),
  ads: emptyAdSlot,
  backupFiles: deviceBackupFiles,
  newId: randomUUID,
};

export default function App() {
  return <Root services={services} />;
}
