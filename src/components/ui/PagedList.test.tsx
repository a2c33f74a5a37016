import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeContext, themes } from '@/theme';
import { PagedList } from './PagedList';

function buildList(items: string[]) {
  return (
    <ThemeContext value={themes.light}>
      <PagedList
        query={{ data: items, error: null, refetch: jest.fn() }}
        keyExtractor={(item) => item}
        renderItem={(item) => <Text>{item}</Text>}
        empty={{ icon: 'list', title: 'Empty' }}
      />
    </ThemeContext>
  );
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

it('ignores a layout event that arrives after its item was removed', () => {
  render(buildList(['first', 'second']));
  const handleLayout = findLayoutHandler('second');

  screen.rerender(buildList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});
