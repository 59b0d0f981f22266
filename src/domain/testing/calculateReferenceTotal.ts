// The rules of docs/calculation.md in BigInt, unit by unit. Imports nothing from the app.

function subtractFraction(amount, numerator, denominator, rounding) {
  const product = amount * BigInt(numerator);
  const divisor = BigInt(denominator);
  const remainder = product % divisor;
  const roundsUp = { ceil: remainder > 0n, floor: false, halfUp: remainder * 2n >= divisor };
  return amount - product / divisor - (roundsUp[rounding] ? 1n : 0n);
}

function listUnitAmounts({ priceYen, quantity, discount }, rounding) {
  let price = BigInt(priceYen);
  if (discount?.type === 'percent')
    price = subtractFraction(price, discount.percent, 100, rounding);
  if (discount?.type === 'amount') price -= BigInt(discount.amountYen);

  const amounts = [];
  let remainingCount = quantity;
  while (remainingCount > 0) {
    const isGroup = discount?.type === 'multiBuy' && remainingCount >= discount.unitCount;
    amounts.push(isGroup ? BigInt(discount.priceYen) : price);
    remainingCount -= isGroup ? discount.unitCount : 1;
  }
  return amounts;
}

function calculateRateTotal({ items, coupons, cartDiscount, discountRounding }, taxRate) {
  const sums = { included: 0n, excluded: 0n };
  const isInScope = cartDiscount && (cartDiscount.scope === 'all' || [1, 8].includes(taxRate));
  for (const item of items.filter((candidate) => candidate.taxRate === taxRate)) {
    for (const amount of listUnitAmounts(item, discountRounding)) {
      sums[item.basis] +=
        isInScope && !item.isCartDiscountExempt
          ? subtractFraction(
              amount,
              cartDiscount.numerator,
              cartDiscount.denominator,
              discountRounding,
            )
          : amount;
    }
  }
  for (const coupon of coupons) {
    if (coupon.taxRate === taxRate) sums.excluded -= BigInt(coupon.amountYen);
  }
  if (sums.excluded >= 0n) return sums.included + (sums.excluded * BigInt(100 + taxRate)) / 100n;
  const balance = sums.included + sums.excluded;
  return balance > 0n ? balance : 0n;
}

export function calculateReferenceTotal(cart) {
  return Number([0, 1, 8, 10].reduce((sum, rate) => sum + calculateRateTotal(cart, rate), 0n));
}
