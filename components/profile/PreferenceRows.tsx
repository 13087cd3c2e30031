import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OptionRow } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { store, updatePreferences } = useServices().preferences;
  return (
    <OptionRow
      icon="language-outline"
      title={t('profile.language')}
      options={[
        { value: 'system', label: t('profile.followSystem') },
        { value: 'zh-CN', label: '简体中文' },
        { value: 'en', label: 'English' },
      ]}
      value={useStore(store).language}
      onChange={(language) => updatePreferences({ language })}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { store, updatePreferences } = useServices().preferences;
  return (
    <OptionRow
      icon="contrast-outline"
      title={t('profile.appearance')}
      options={[
        { value: 'system', label: t('profile.followSystem') },
        { value: 'light', label: t('profile.light') },
        { value: 'dark', label: t('profile.dark') },
      ]}
      value={useStore(store).appearance}
      onChange={(appearance) => updatePreferences({ appearance })}
    />
  );
}
