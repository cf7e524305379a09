import { zodResolver } from '@hookform/resolvers/zod';
import { formatCents, formatDecimalCents, type Bill } from '@vintem/domain';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';
import type { PayoutSender } from '@/hooks/useSendPayout';
import { hasErrorCode } from '@/lib/hasErrorCode';
import { showToast } from '@/store/toast';

import { billAmountSchema } from '../slipInput';

const amountFormSchema = z.object({ amount: billAmountSchema });

interface BillActionsOptions {
  bill: Bill;
  unitId: string | null;
  savedAmountCents: number | null;
  sender: PayoutSender;
  /** Called when the server refuses the payment because the bill is no longer as shown. */
  onOutdated: () => void;
}

interface BillActions {
  /** Has the field `amount`, for a bill with no amount. */
  control: Control<z.input<typeof amountFormSchema>, unknown, z.output<typeof amountFormSchema>>;
  /** The bill's amount, else the typed one. Null until that is valid. */
  amountCents: number | null;
  payBill(): void;
  saveBill(): void;
  isSaving: boolean;
}

export function useBillActions({
  bill,
  unitId,
  savedAmountCents,
  sender,
  onOutdated,
}: BillActionsOptions): BillActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amount: savedAmountCents === null ? '' : formatDecimalCents(savedAmountCents) },
    mode: 'onTouched',
  });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amountCents = bill.amountCents ?? billAmountSchema.safeParse(amountText).data ?? null;
  const request = { line: bill.barcode, unitId };

  const payment = useOperation('payBill', {
    onError(error) {
      if (hasErrorCode(error, 'billAmountChanged')) onOutdated();
    },
  });
  const saving = useOperation('saveBill', { onError: (error) => showToast(getErrorMessage(error), 'error') });

  function showAmountError(): void {
    void form.trigger('amount', { shouldFocus: true });
  }

  function payBill(): void {
    if (amountCents === null) return showAmountError();
    void sender.sendPayout(t('bills.review.reason', { amount: formatCents(amountCents) }), (idempotencyKey) =>
      payment.mutateAsync({ ...request, amountCents, idempotencyKey }),
    );
  }

  function showSavedBills(): void {
    showToast(t('bills.review.saved'));
    navigation.popTo('Bills', { tab: 'saved' });
  }

  function saveBill(): void {
    if (amountCents === null && amountText.trim() !== '') return showAmountError();
    saving.mutate({ ...request, amountCents }, { onSuccess: showSavedBills });
  }

  return { control: form.control, amountCents, payBill, saveBill, isSaving: saving.isPending };
}
