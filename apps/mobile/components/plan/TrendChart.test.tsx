import { render, screen } from '@testing-library/react-native';

import { TrendChart } from './TrendChart';

function renderChart(count: number, countPerDay: number) {
  const period = { start: '2027-03-01T12:00:00Z', end: '2027-03-29T12:00:00Z', count, countPerDay };
  render(<TrendChart periods={[period]} />);
}

test('a bar is read as its date, rate and total', () => {
  renderChart(14, 0.5);
  expect(screen.getByRole('img', { name: '29 Mar: 0.5 per day, 14 in total' })).toBeOnTheScreen();
});

test('one find in four weeks does not read as zero', () => {
  renderChart(1, 1 / 28);
  expect(screen.getByText('<0.1')).toBeOnTheScreen();
});
