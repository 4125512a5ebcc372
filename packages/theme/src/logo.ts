/** The mark: an S-shaped path, stroked with round caps, that ends at a dot. */
export const logo = {
  viewBox: '0 0 32 32',
  path: 'M7 26h11.5a5 5 0 0 0 0-10h-5a5 5 0 0 1 0-10H18',
  strokeWidth: 4,
  dot: { cx: 25.5, cy: 6, r: 3 },
} as const;
