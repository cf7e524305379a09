import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/components/renderComponent';
import { Button, OverlayContext, Sheet, TextField } from '.';

const listModals = () => screen.container.queryAll((element) => element.type === 'Modal');
const pressBackButton = (): Promise<void> => fireEvent(listModals()[0]!, 'requestClose');

function ConfirmationExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Sair" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Sair da conta?" />
    </>
  );
}

function NameField() {
  const [name, setName] = useState('');
  return <TextField label="Nome" value={name} onChangeText={setName} />;
}

function NestedSheetExample() {
  const [isOpen, setIsOpen] = useState(true);
  const [isNestedOpen, setIsNestedOpen] = useState(false);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title="Unidade"
      nestedSheet={<Sheet isOpen={isNestedOpen} onClose={() => setIsNestedOpen(false)} title="Arquivar?" />}
    >
      <NameField />
      <Button label="Arquivar" onPress={() => setIsNestedOpen(true)} />
    </Sheet>
  );
}

const openNestedSheet = (): Promise<void> => fireEvent.press(screen.getByRole('button', { name: 'Arquivar' }));

test("a nested sheet replaces its parent in the parent's modal", async () => {
  await renderComponent(<NestedSheetExample />);
  await openNestedSheet();

  expect(screen.getByRole('heading')).toHaveTextContent('Arquivar?');
  expect(listModals()).toHaveLength(1);
});

test('the back button closes the nested sheet, then its parent', async () => {
  await renderComponent(<NestedSheetExample />);
  await openNestedSheet();

  await pressBackButton();
  expect(screen.getByRole('heading')).toHaveTextContent('Unidade');
  await pressBackButton();
  expect(listModals()).toHaveLength(0);
});

test('a hidden parent keeps its typed text', async () => {
  await renderComponent(<NestedSheetExample />);
  await fireEvent.changeText(screen.getByLabelText('Nome'), 'Centro');
  await openNestedSheet();
  await pressBackButton();

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Centro');
});

test("an overlay's sheet opens in the modal of the sheet that the overlay hides", async () => {
  await renderComponent(
    <OverlayContext value={<ConfirmationExample />}>
      <NestedSheetExample />
    </OverlayContext>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Sair' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Sair da conta?');
  expect(listModals()).toHaveLength(1);
});
