const SAMPLES_PER_TURN = 20;
const MINIMUM_SAMPLE_COUNT = 40;

const formatPoint = ([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`;

/**
 * Returns the outline of a hanging strand as SVG path data, to be filled. The
 * strand swings `radius` to each side of x = 0, `turns` times over `length`.
 * `depth` tilts a wave into loops, and `endScale` narrows them toward the tip.
 */
export function buildStrandPath({
  length,
  turns,
  radius,
  thickness,
  depth = 0,
  phase = 0,
  endScale = 1,
}) {
  const getAngle = progress => (progress * turns + phase) * 2 * Math.PI;

  function getCenter(progress) {
    const scale = 1 + (endScale - 1) * progress;
    const angle = getAngle(progress);
    return [
      radius * scale * Math.sin(angle),
      depth + (length - 2 * depth) * progress - depth * scale * Math.cos(angle),
    ];
  }

  // The strand tapers at both ends and swells on the near side of each loop.
  function getHalfWidth(progress) {
    const taper = 0.25 + 0.75 * Math.sin(Math.PI * progress) ** 0.5;
    const swell = depth > 0 ? 0.78 - 0.3 * Math.cos(getAngle(progress)) : 1;
    return (thickness / 2) * taper * swell;
  }

  const sampleCount =
    MINIMUM_SAMPLE_COUNT + Math.ceil(turns * SAMPLES_PER_TURN);
  const leftEdge = [];
  const rightEdge = [];
  for (let index = 0; index <= sampleCount; index += 1) {
    const progress = index / sampleCount;
    const [x, y] = getCenter(progress);
    const [nextX, nextY] = getCenter(progress + 0.0001);
    const direction = Math.atan2(nextY - y, nextX - x);
    const offsetX = Math.sin(direction) * getHalfWidth(progress);
    const offsetY = -Math.cos(direction) * getHalfWidth(progress);
    leftEdge.push([x + offsetX, y + offsetY]);
    rightEdge.unshift([x - offsetX, y - offsetY]);
  }
  return `M${[...leftEdge, ...rightEdge].map(formatPoint).join('L')}Z`;
}

/** Returns the center line of a zigzag strand as path data, to be stroked. */
export function buildZigzagPath({ length, turns, radius }) {
  const cornerCount = turns * 2;
  const points = Array.from({ length: cornerCount + 1 }, (_, index) => {
    const isEnd = index === 0 || index === cornerCount;
    const side = index % 2 === 0 ? -1 : 1;
    const variation = isEnd ? 0.3 : 0.85 + 0.15 * Math.sin(index * 2.3);
    return [side * radius * variation, (length * index) / cornerCount];
  });
  return `M${points.map(formatPoint).join('L')}`;
}
