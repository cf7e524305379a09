import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { hideToast, showToast } from '@/store/toast';

import { i18n, renderComponent } from '../../../test/components/renderComponent';
import {
  Amount,
  AmountKeypad,
  Banner,
  Button,
  CodeInput,
  FormTextField,
  PeriodChip,
  Screen,
  Sheet,
  ToastHost,
} from '.';

const pressButton = (name: string): Promise<void> => fireEvent.press(screen.getByRole('button', { name }));

function KeypadExample() {
  const [cents, setCents] = useState(0);
  return (
    <>
      <Amount cents={cents} />
      <AmountKeypad cents={cents} onChange={setCents} maxCents={9999} />
    </>
  );
}

function FormExample({ errorCode }: { errorCode?: string }) {
  const form = useForm({
    resolver: zodResolver(z.object({ name: z.string().min(1, errorCode) })),
    defaultValues: { name: '' },
  });
  return (
    <Screen header="none" footer={<Button label="Salvar" onPress={form.handleSubmit(jest.fn())} />}>
      <FormTextField control={form.control} name="name" label="Nome" />
    </Screen>
  );
}

afterEach(() => jest.useRealTimers());

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Sacar" isLoading onPress={onPress} />);

  await pressButton('Sacar');

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [['5', '0', '00'], 'R$ 50,00'],
  [['1', '2', '3', 'Apagar'], 'R$ 0,12'],
  [['5', '0', '00', '1'], 'R$ 50,00'],
])('the keypad with a maximum of R$ 99,99 turns %j into %s', async (keys, expectedText) => {
  await renderComponent(<KeypadExample />);

  for (const key of keys) await pressButton(key);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the code input accepts a pasted code with spaces', async () => {
  const onComplete = jest.fn();
  await renderComponent(<CodeInput label="Código" onChange={jest.fn()} onComplete={onComplete} />);

  await fireEvent.changeText(screen.getByLabelText('Código'), ' 481 702 ');

  expect(onComplete).toHaveBeenCalledWith('481702');
});

test('a form field translates its error code', async () => {
  i18n.addResource('pt-BR', 'translation', 'errors.exampleCode', 'Informe o nome');
  await renderComponent(<FormExample errorCode="exampleCode" />);

  await pressButton('Salvar');

  expect(await screen.findByText('Informe o nome')).toBeOnTheScreen();
});

test("a form field replaces zod's default message with generic text", async () => {
  await renderComponent(<FormExample />);

  await pressButton('Salvar');

  expect(await screen.findByText('Confira este campo')).toBeOnTheScreen();
});

test('the period chip applies a custom range', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T15:00:00.000Z') });
  const onChange = jest.fn();
  await renderComponent(<PeriodChip value="today" onChange={onChange} />);

  await pressButton('Período: Hoje');
  await fireEvent.press(screen.getByRole('radio', { name: 'Escolher datas' }));
  await pressButton('4 de janeiro de 2027');
  await pressButton('10 de janeiro de 2027');
  await pressButton('Aplicar');

  expect(onChange).toHaveBeenCalledWith({ from: '2027-01-04', to: '2027-01-10' });
});

test('a toast appears once while a sheet is open', async () => {
  await renderComponent(
    <>
      <ToastHost />
      <Sheet isOpen title="Chave" onClose={jest.fn()} />
    </>,
  );

  await act(() => showToast('Copiado'));

  expect(screen.getAllByText('Copiado', { includeHiddenElements: true })).toHaveLength(1);
  await act(hideToast);
});

test('a negative banner is announced to the screen reader', async () => {
  await renderComponent(<Banner tone="negative" title="Saque recusado" message="Saldo insuficiente" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saque recusado, Saldo insuficiente');
});
