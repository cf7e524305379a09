import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/components/renderComponent';
import { GroupedList } from './GroupedList';
import { Text } from './Text';

type Item = { id: string; group: string };

const renderItem = jest.fn((item: Item) => <Text>{item.id}</Text>);

const buildItems = (ids: string[]): Item[] => ids.map((id) => ({ id, group: id.charAt(0) }));

const buildList = (items: Item[]) => (
  <GroupedList
    items={items}
    getKey={(item) => item.id}
    getGroupKey={(item) => item.group}
    renderItem={renderItem}
    empty={<Text>Vazio</Text>}
  />
);

// FlashList updates its state in an animation frame, which would otherwise run outside act.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows one header for each group', async () => {
  await renderComponent(buildList(buildItems(['a1', 'a2', 'b1'])));

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['a', 'b']);
});

test('shows the empty slot without items', async () => {
  await renderComponent(buildList([]));

  expect(screen.getByText('Vazio')).toBeOnTheScreen();
});

test('renders only the new row and its neighbor when a snapshot prepends an item', async () => {
  await renderComponent(buildList(buildItems(['a1', 'a2', 'a3', 'a4', 'b1'])));
  renderItem.mockClear();

  await screen.rerender(buildList(buildItems(['a0', 'a1', 'a2', 'a3', 'a4', 'b1'])));

  expect(renderItem.mock.calls.map(([item]) => item.id).sort()).toEqual(['a0', 'a1']);
});
