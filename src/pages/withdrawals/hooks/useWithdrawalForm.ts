import { zodResolver } from '@hookform/resolvers/zod';
import { operations, type OperationRequest, type OperationResponse, type PixKey } from '@vintem/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFieldErrorMessage } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';
import { usePayoutSource, type PayoutSourceChoice } from '@/hooks/usePayoutSource';

const amountSchema = operations.previewWithdrawal.request.pick({ amountCents: true });

/** A key other than the company's. */
export interface Destination {
  pixKey: PixKey;
  holderName: string;
}

export interface PreviewedWithdrawal {
  request: OperationRequest<'previewWithdrawal'>;
  preview: OperationResponse<'previewWithdrawal'>;
  /** Null when the balance is unknown. */
  remainingCents: number | null;
}

export interface WithdrawalForm {
  amountCents: number;
  setAmountCents(amountCents: number): void;
  source: PayoutSourceChoice;
  destination: Destination | null;
  setDestination(destination: Destination | null): void;
  errorMessage: string | undefined;
  requestPreview(): void;
  isPreviewing: boolean;
  /** What the server has checked. Later edits of the form do not change it. */
  previewedWithdrawal: PreviewedWithdrawal | null;
  closePreview(): void;
}

export function useWithdrawalForm(): WithdrawalForm {
  const getErrorMessage = useErrorMessage();
  const source = usePayoutSource();
  const form = useForm({ resolver: zodResolver(amountSchema), defaultValues: { amountCents: 0 } });
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });
  const amountError = useFieldErrorMessage(form.formState.errors.amountCents);
  const previewWithdrawal = useOperation('previewWithdrawal');
  const [destination, setDestination] = useState<Destination | null>(null);
  const [previewedWithdrawal, setPreviewedWithdrawal] = useState<PreviewedWithdrawal | null>(null);
  const { unitId, spendableCents } = source;

  const requestPreview = form.handleSubmit((values) => {
    const request = { ...values, unitId, pixKey: destination?.pixKey ?? null };
    const remainingCents = spendableCents === undefined ? null : spendableCents - values.amountCents;
    previewWithdrawal.mutate(request, {
      onSuccess: (preview) => setPreviewedWithdrawal({ request, preview, remainingCents }),
    });
  });

  // Each edit resets the preview, which drops its refusal and any reply that is still on its way.
  return {
    amountCents,
    setAmountCents(nextCents) {
      previewWithdrawal.reset();
      form.reset({ amountCents: nextCents });
    },
    source: {
      ...source,
      selectSource(nextUnitId) {
        previewWithdrawal.reset();
        source.selectSource(nextUnitId);
      },
    },
    destination,
    setDestination(nextDestination) {
      previewWithdrawal.reset();
      setDestination(nextDestination);
    },
    errorMessage: previewWithdrawal.error ? getErrorMessage(previewWithdrawal.error) : amountError,
    requestPreview,
    isPreviewing: previewWithdrawal.isPending,
    previewedWithdrawal,
    closePreview: () => setPreviewedWithdrawal(null),
  };
}
