import type { ProtectedAction } from '@vintem/domain';
import { useState, type ReactElement } from 'react';

import { ActionCodeSheet } from '@/components/ActionCodeSheet';
import { ignoreRecentCodeError, isCodeRefusal } from '@/lib/emailCodeErrors';
import { hasErrorCode } from '@/lib/hasErrorCode';

import { useOperation } from './useOperation';

interface ActionCodeFlow {
  /**
   * Calls `send(null)`. If the server answers `actionCodeRequired`, mails a code for `action`, asks for it and calls
   * `send(code)`. Resolves to null if the user cancels. Code errors stay in the sheet; any other error rejects.
   */
  runWithActionCode<Response>(
    action: ProtectedAction,
    send: (actionCode: string | null) => Promise<Response>,
  ): Promise<{ response: Response } | null>;
  /** Render it in the screen, or as the `nestedSheet` of the sheet that starts the action. */
  actionCodeSheet: ReactElement | null;
}

export function useActionCode(): ActionCodeFlow {
  const sendActionCode = useOperation('sendActionCode');
  const [actionCodeSheet, setActionCodeSheet] = useState<ReactElement | null>(null);

  async function runWithActionCode<Response>(
    action: ProtectedAction,
    send: (actionCode: string | null) => Promise<Response>,
  ): Promise<{ response: Response } | null> {
    try {
      return { response: await send(null) };
    } catch (error) {
      if (!hasErrorCode(error, 'actionCodeRequired')) throw error;
    }

    const sendCode = (): Promise<null> => sendActionCode.mutateAsync({ action });
    await sendCode().catch(ignoreRecentCodeError);

    return new Promise<{ response: Response } | null>((resolve, reject) => {
      async function submitCode(code: string): Promise<void> {
        try {
          resolve({ response: await send(code) });
        } catch (error) {
          if (isCodeRefusal(error)) throw error;
          reject(error);
        }
      }
      setActionCodeSheet(<ActionCodeSheet onSubmit={submitCode} onResend={sendCode} onCancel={() => resolve(null)} />);
    }).finally(() => setActionCodeSheet(null));
  }

  return { runWithActionCode, actionCodeSheet };
}
