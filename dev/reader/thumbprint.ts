import { FULL_IMAGE } from '../../src/core/capture/reader/protocol';

const { abs, atan2, cos, floor, hypot, max, min, PI, sin } = Math;

/** Pixels from one ridge to the next, as on a thumb at 500 dpi. */
const RIDGE_PERIOD = 9.5;
const MINUTIAE = 16;

/** A number in [0, 1) that depends on `n` alone. */
const scatter = (n: number) => abs(sin(n * 12.9898) * 43758.5453) % 1;
const clamp = (value: number) => min(1, max(0, value));

/** The gray pixels of a made-up whorl. Each twist in the ridges' phase makes one of them end or fork. */
export function drawThumbprint(seed: number): Uint8Array {
  const { width, height } = FULL_IMAGE;
  const core = {
    x: width * (0.42 + 0.16 * scatter(seed + 0.1)),
    y: height * (0.42 + 0.1 * scatter(seed + 0.2)),
  };
  const lean = 0.5 * scatter(seed + 0.3) - 0.25;
  const twists = Array.from({ length: MINUTIAE }, (_, index) => ({
    x: width * (0.15 + 0.7 * scatter(seed + index * 1.7)),
    y: height * (0.1 + 0.8 * scatter(seed + index * 2.3 + 0.5)),
    turn: index % 2 ? 1 : -1,
  }));

  return Uint8Array.from({ length: width * height }, (_, pixel) => {
    const x = pixel % width;
    const y = floor(pixel / width);
    const down = y - core.y;
    // Below the core, the ridges flatten out toward the joint.
    const across = (x - core.x + lean * down) / (1 + (max(0, down) / 110) ** 2);
    const rings = hypot(across, down * 0.8) + 2 * sin(x / 31) * cos(y / 43);
    const phase = twists.reduce(
      (sum, twist) => sum + twist.turn * atan2(y - twist.y, x - twist.x),
      (2 * PI * rings) / RIDGE_PERIOD,
    );
    const pressure = clamp(6 * (1 - hypot((x / width - 0.5) / 0.46, (y / height - 0.5) / 0.48)));
    const ink = clamp(1.3 * cos(phase) + 0.7 * scatter(pixel) + 1.6 * pressure - 1.4) * pressure;
    return 245 - 205 * ink;
  });
}
