import { AVATAR_IDS } from '#/application/catalogue';
import { avatarDiscs } from './colors';

export const AVATAR_PICTURES: number[] = [
  require('../../assets/avatars/avatar-01.webp'),
  require('../../assets/avatars/avatar-02.webp'),
  require('../../assets/avatars/avatar-03.webp'),
  require('../../assets/avatars/avatar-04.webp'),
  require('../../assets/avatars/avatar-05.webp'),
  require('../../assets/avatars/avatar-06.webp'),
  require('../../assets/avatars/avatar-07.webp'),
  require('../../assets/avatars/avatar-08.webp'),
  require('../../assets/avatars/avatar-09.webp'),
  require('../../assets/avatars/avatar-10.webp'),
  require('../../assets/avatars/avatar-11.webp'),
  require('../../assets/avatars/avatar-12.webp'),
  require('../../assets/avatars/avatar-13.webp'),
  require('../../assets/avatars/avatar-14.webp'),
  require('../../assets/avatars/avatar-15.webp'),
  require('../../assets/avatars/avatar-16.webp'),
  require('../../assets/avatars/avatar-17.webp'),
  require('../../assets/avatars/avatar-18.webp'),
  require('../../assets/avatars/avatar-19.webp'),
  require('../../assets/avatars/avatar-20.webp'),
  require('../../assets/avatars/avatar-21.webp'),
  require('../../assets/avatars/avatar-22.webp'),
  require('../../assets/avatars/avatar-23.webp'),
  require('../../assets/avatars/avatar-24.webp'),
];

export function avatarImage(avatarId: string) {
  const index = AVATAR_IDS.indexOf(avatarId);
  return { picture: AVATAR_PICTURES[index], disc: avatarDiscs[index % avatarDiscs.length] };
}
