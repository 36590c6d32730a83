export { asyncStorage as deviceStorage } from './keyValueStore';
