export { asyncStorage as deviceStorage } from './asyncStorage';
