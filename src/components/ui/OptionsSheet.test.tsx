import { render, screen } from '@testing-library/react-native';
import { ThemeContext, themes } from '@/theme';
import { OptionsSheet } from './OptionsSheet';

jest.mock('./ModalSheet', () => ({ ModalSheet: jest.requireActual('react-native').View }));

function buildSheet(canExport: boolean) {
  const options = [canExport && { title: 'Export', onPress: jest.fn() }, { title: 'Delete', onPress: jest.fn() }];
  return (
    <ThemeContext value={themes.light}>
      <OptionsSheet isOpen onClose={jest.fn()} options={options} />
    </ThemeContext>
  );
}

it('keeps a row’s option when another option appears above it', () => {
  render(buildSheet(false));
  const row = screen.getByRole('button');

  screen.rerender(buildSheet(true));

  expect(row).toHaveTextContent('Delete');
});
