import { i18n } from '@/config/i18n';

test('an empty text is shown as empty, not as its key', () => {
  i18n.addResource('en', 'translation', 'common.leader', '');

  expect(i18n.t('common.leader', { lng: 'en' })).toBe('');
});
