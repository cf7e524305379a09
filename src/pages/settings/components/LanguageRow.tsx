import { useMutation } from '@tanstack/react-query';
import { languages, type Language } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { OptionList, Sheet } from '@/components/ui';
import { useDatabase } from '@/hooks/useDatabase';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import { getUserDocument } from '@/services/membership';
import { usePreferencesStore } from '@/store/preferences';
import { showToast } from '@/store/toast';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { user } = useSession();
  const phoneLanguage = usePlatform().localization.getLanguage();
  const currentLanguage = useLanguage();
  const preference = usePreferencesStore((state) => state.language);
  const setPreference = usePreferencesStore((state) => state.setLanguage);
  const [isOpen, setIsOpen] = useState(false);

  // The server writes e-mails in the language of the user's document.
  const emailLanguageUpdate = useMutation({
    mutationFn: (language: Language) => database.updateDocuments([getUserDocument(user.id)], { language }),
    onError: (_, language) => showToast(t('settings.language.emailsUnchanged', { lng: language }), 'error'),
  });

  function selectLanguage(choice: Language | null): void {
    const language = choice ?? phoneLanguage;
    setPreference(choice);
    setIsOpen(false);
    if (language !== user.language) emailLanguageUpdate.mutate(language);
  }

  return (
    <>
      <MenuRow
        icon="language-outline"
        title={t('settings.language.title')}
        trailing={t(`settings.language.names.${currentLanguage}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('settings.language.title')}>
        <OptionList<Language | null>
          options={[
            {
              value: null,
              label: t('settings.language.automatic'),
              description: t(`settings.language.names.${phoneLanguage}`),
            },
            ...languages.map((value) => ({ value, label: t(`settings.language.names.${value}`) })),
          ]}
          value={preference}
          onChange={selectLanguage}
        />
      </Sheet>
    </>
  );
}
