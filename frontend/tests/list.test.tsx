import { render, screen } from '@testing-library/react-native';
import { Text } from '../components/kit';
import { List } from '../components/kit/List';

test('a row that is measured after the list has shrunk breaks nothing', async () => {
  const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(listOf(['Ким', 'Пак', 'Цой']));
  let cell = await screen.findByText('Цой');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['Ким']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } })).not.toThrow();
});
