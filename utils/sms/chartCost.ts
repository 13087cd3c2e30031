/** From this cost, a label with decimals is wider than its column on a small phone. */
const MIN_ROUNDED_COST = 100;

/** Format `cost` with the same number of decimals as every other cost of a chart whose highest is `maxCost`. */
export function formatChartCost(cost: number, maxCost: number): string {
  return cost.toFixed(maxCost < MIN_ROUNDED_COST ? 2 : 0);
}
