interface OrderRange {
  firstOrder: number;
  lastOrder: number;
}

/** Turns the ascending `orders` [2, 5, 6, 7] into the ranges 2 to 2 and 5 to 7. */
export function groupConsecutiveOrders(orders: number[]): OrderRange[] {
  const ranges: OrderRange[] = [];
  for (const order of orders) {
    const range = ranges.at(-1);
    if (range?.lastOrder === order - 1) range.lastOrder = order;
    else ranges.push({ firstOrder: order, lastOrder: order });
  }
  return ranges;
}
