import type * as source from '@/locales/zh-CN/profile';
import type { Translation } from '@/types/translation';

export const profile: Translation<typeof source.profile> = {
  roles: 'My roles',
  language: 'Language',
  appearance: 'Appearance',
  followSystem: 'System',
  light: 'Light',
  dark: 'Dark',
  about: 'About Heshu',
  version: 'Version',
  server: 'Server',
  signOut: 'Sign out',
};
