export const profile = {
  roles: '我的角色',
  language: '语言',
  appearance: '外观',
  followSystem: '跟随系统',
  light: '浅色',
  dark: '深色',
  about: '关于合署',
  version: '版本',
  server: '服务器',
  signOut: '退出登录',
};
