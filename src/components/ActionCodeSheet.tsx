import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useSession } from '@/hooks/useSession';

import { CodeSentText } from './CodeSentText';
import { ResendCodeLink } from './ResendCodeLink';
import { CodeInput, Sheet } from './ui';
import { WriteButton } from './WriteButton';

interface ActionCodeSheetProps {
  /** A rejection is shown under the input. */
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  onCancel: () => void;
}

export function ActionCodeSheet({ onSubmit, onResend, onCancel }: ActionCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const codeEntry = useCodeEntry(onSubmit);

  return (
    <Sheet
      isOpen
      onClose={codeEntry.buttonProps.isLoading ? () => {} : onCancel}
      title={t('shell.code.actionTitle')}
      footer={<WriteButton {...codeEntry.buttonProps} />}
    >
      <CodeSentText email={user.email} />
      <CodeInput key={codeEntry.inputKey} {...codeEntry.inputProps} />
      <ResendCodeLink onResend={() => onResend().then(codeEntry.reset)} />
    </Sheet>
  );
}
