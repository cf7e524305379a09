import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeSentText } from '@/components/CodeSentText';
import { PageHeading } from '@/components/PageHeading';
import { ResendCodeLink } from '@/components/ResendCodeLink';
import { CodeInput, Screen } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useLanguage } from '@/hooks/useLanguage';
import { useOperation } from '@/hooks/useOperation';
import type { AppRoute } from '@/navigation/types';

import { useCodeSignIn } from './hooks/useCodeSignIn';
import { useSendSignInCode } from './hooks/useSendSignInCode';

export function EmailCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, name } = useRoute<AppRoute<'EmailCode'>>().params;
  const language = useLanguage();
  const sendSignInCode = useSendSignInCode();
  const verifyCode = useOperation('verifySignInCode');
  const signIn = useCodeSignIn();
  const codeEntry = useCodeEntry((code) => signIn(() => verifyCode.mutateAsync({ code, name, language })));

  return (
    <Screen background="surface" footer={<WriteButton {...codeEntry.buttonProps} />}>
      <PageHeading icon="mail-unread-outline" title={t('auth.code.title')}>
        <CodeSentText email={email} />
      </PageHeading>
      <CodeInput key={codeEntry.inputKey} {...codeEntry.inputProps} />
      <ResendCodeLink onResend={() => sendSignInCode().then(codeEntry.reset)} />
    </Screen>
  );
}
