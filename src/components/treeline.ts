interface TreelineOptions {
  width: number;
  /** The y coordinate of the ground. */
  baseline: number;
  treeHeight: number;
  treeCount: number;
  /** Different seeds give different, repeatable outlines. */
  seed: number;
}

// The right half of a fir, from its tip down, as fractions of its half-width and height.
const FIR_OUTLINE = [
  [0.42, 0.34],
  [0.2, 0.32],
  [0.7, 0.64],
  [0.4, 0.61],
  [1, 1],
];

function buildFirPath(
  centerX: number,
  baseline: number,
  height: number,
): string {
  const top = baseline - height;
  const formatPoint = (x: number, y: number): string =>
    `${(centerX + x * height * 0.3).toFixed(1)} ${(top + y * height).toFixed(1)}`;
  const rightPoints = FIR_OUTLINE.map(([x, y]) => formatPoint(x, y));
  const leftPoints = FIR_OUTLINE.map(([x, y]) => formatPoint(-x, y)).reverse();
  return `M${[formatPoint(0, 0), ...rightPoints, ...leftPoints].join('L')}Z`;
}

/** Returns the SVG path of a row of firs. */
export function buildTreelinePath({
  width,
  baseline,
  treeHeight,
  treeCount,
  seed,
}: TreelineOptions): string {
  const spacing = width / (treeCount - 1);
  return Array.from({length: treeCount}, (_, index) => {
    const centerX = spacing * (index + 0.25 * Math.sin(seed + index * 4.1));
    return buildFirPath(
      centerX,
      baseline,
      treeHeight * (0.82 + 0.18 * Math.sin(seed * 3 + index * 2.3)),
    );
  }).join('');
}
