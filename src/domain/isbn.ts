function sumWeightedDigits(digits: string, getWeight: (index: number) => number): number {
  return [...digits].reduce(
    (sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );
}

function appendIsbn13CheckDigit(digits: string): string {
  const sum = sumWeightedDigits(digits, (index) => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/**
 * Returns the ISBN-13 for a typed ISBN-10 or ISBN-13, or null if `text` is not one. Spaces,
 * hyphens, full-width digits, a lower-case x and an "ISBN" prefix are accepted.
 */
export function parseIsbn(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*ISBN(?:-1[03]\b)?:?/, '')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '');

  if (/^97[89]\d{10}$/.test(digits)) {
    return appendIsbn13CheckDigit(digits.slice(0, 12)) === digits ? digits : null;
  }
  if (/^\d{9}[\dX]$/.test(digits)) {
    const isValid = sumWeightedDigits(digits, (index) => 10 - index) % 11 === 0;
    return isValid ? appendIsbn13CheckDigit(`978${digits.slice(0, 9)}`) : null;
  }
  return null;
}
