import { formatChartCost } from '@/utils/sms/chartCost';

test('every cost has two decimals while the highest is below 100', () => {
  expect([17.1, 17.04, 0].map((cost) => formatChartCost(cost, 17.1))).toEqual(['17.10', '17.04', '0.00']);
});

test('every cost is rounded to whole yuan once the highest reaches 100', () => {
  expect([100, 17.64].map((cost) => formatChartCost(cost, 100))).toEqual(['100', '18']);
});
