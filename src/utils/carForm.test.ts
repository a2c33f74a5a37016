import { buildCarInput, buildCarValues, carSchema } from './carForm';

const validValues = { ...buildCarValues(undefined, 'km'), make: 'Mazda', model: 'MX-5', year: '2019' };

it.each(['48200', ' 48,200 ', '48.200', '48 200'])('reads the odometer text "%s" as 48,200', (odometer) => {
  const values = carSchema.validateSync({ ...validValues, odometer });

  expect(buildCarInput(values, 'km').startOdometerKm).toBe(48_200);
});

it('rejects an odometer reading with decimals', () => {
  expect(() => carSchema.validateSync({ ...validValues, odometer: '48200.5' })).toThrow('Enter a whole number.');
});

it('converts an odometer reading in miles to kilometres', () => {
  expect(buildCarInput({ ...validValues, odometer: '1000' }, 'mi').startOdometerKm).toBeCloseTo(1609.344);
});
