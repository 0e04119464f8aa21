import { html, type Html } from './html';

const FACE_RADIUS = 86;
const LIGHT_RING_RADIUS = 93;
const LIGHT_COUNT = 24;
/** Above this segment count the dividers are thinner and the colors fade toward the hub. */
const DENSE_SEGMENT_COUNT = 40;

/** `turn` is the fraction of a clockwise turn from the top. */
function formatPoint(turn: number, radius: number): string {
  const angle = turn * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function renderSegment(color: string, index: number, segmentCount: number): Html {
  const start = formatPoint((index - 0.5) / segmentCount, FACE_RADIUS);
  const end = formatPoint((index + 0.5) / segmentCount, FACE_RADIUS);
  const path = `M0 0L${start}A${FACE_RADIUS} ${FACE_RADIUS} 0 0 1 ${end}Z`;
  return html`<path d="${path}" fill="${color}" />`;
}

function renderLight(index: number, isLit: boolean): Html {
  const transform = `translate(${formatPoint(index / LIGHT_COUNT, LIGHT_RING_RADIUS)})`;
  return isLit
    ? html`<circle transform="${transform}" r="7" fill="url(#light)" />`
    : html`<circle transform="${transform}" r="1.8" fill="#7A6A45" />`;
}

/** Draws one equal segment for each of at least two `colors`, so it discloses no weights. */
export function renderWheelIllustration(colors: string[], { isLit }: { isLit: boolean }): Html {
  const isDense = colors.length > DENSE_SEGMENT_COUNT;
  const segments = colors.map((color, index) => renderSegment(color, index, colors.length));
  const lights = Array.from({ length: LIGHT_COUNT }, (_, index) =>
    renderLight(index, isLit && index % 2 === 1),
  );
  return html`<svg viewBox="-104 -110 208 214" aria-hidden="true">
    <defs>
      <linearGradient id="gold" x2="1" y2="1">
        <stop stop-color="#FBE7A8" />
        <stop offset="0.55" stop-color="#9A6E1E" />
        <stop offset="1" stop-color="#F0CB72" />
      </linearGradient>
      <radialGradient id="halo">
        <stop offset="0.7" stop-color="#F0CB72" stop-opacity="${isLit ? 0.22 : 0}" />
        <stop offset="1" stop-color="#F0CB72" stop-opacity="0" />
      </radialGradient>
      <radialGradient id="light">
        <stop offset="0.3" stop-color="#FFFBEA" />
        <stop offset="0.45" stop-color="#F0CB72" stop-opacity="0.6" />
        <stop offset="1" stop-color="#F0CB72" stop-opacity="0" />
      </radialGradient>
      <radialGradient id="shade">
        <stop offset="0.15" stop-color="#080A16" stop-opacity="${isDense ? 0.95 : 0.3}" />
        <stop offset="${isDense ? 0.8 : 0.5}" stop-color="#080A16" stop-opacity="0" />
        <stop offset="0.88" stop-color="#080A16" stop-opacity="0" />
        <stop offset="1" stop-color="#080A16" stop-opacity="0.35" />
      </radialGradient>
    </defs>
    <circle r="122" fill="url(#halo)" />
    <circle r="100" fill="#0D0F20" stroke="url(#gold)" stroke-width="2.5" />
    <g stroke="#080A16" stroke-opacity="0.4" stroke-width="${isDense ? 0.15 : 0.6}">${segments}</g>
    <circle r="${FACE_RADIUS}" fill="url(#shade)" stroke="url(#gold)" stroke-width="1.5" />
    ${lights}
    <circle r="14" fill="#14172A" stroke="url(#gold)" stroke-width="3.5" />
    <path d="M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z" fill="#F0CB72" />
    <path
      d="M-8-104Q-8-108-4-108H4Q8-108 8-104L1.5-77Q0-73-1.5-77Z"
      fill="#F0CB72"
      stroke="#080A16"
      stroke-width="1.5"
    />
    <circle cy="-101" r="2.2" fill="#9A6E1E" />
  </svg>`;
}
