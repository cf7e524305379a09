import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n';

export const i18n = createI18n('pt-BR');

function Providers({ children }: { children: ReactNode }): ReactElement {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function renderComponent(element: ReactElement): ReturnType<typeof render> {
  return render(element, { wrapper: Providers });
}
