import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { ThemeContext, themes } from '@/theme';
import { AreaChart } from './AreaChart';

it('draws its band, area and line with native SVG paths once it has a width', () => {
  const points = [40, 80, 60].map((y, x) => ({ x, y }));
  render(
    <ThemeContext value={themes.light}>
      <AreaChart title="Speed" unit="km/h" xUnit="km" color={themes.light.colors.text} points={points} />
    </ThemeContext>,
  );

  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toEqual(
    Array(3).fill(expect.stringMatching(/^M[\d.,LZ]+$/)),
  );
});
