import type { Page } from 'playwright-core';

// These read only what the browser rendered, and share no code with the app's angle functions.

/** Returns the face's rotation as a fraction of a turn, from its computed transform matrix. */
export function readRotationTurns(page: Page): Promise<number> {
  return page
    .getByTestId('wheel-face')
    .last()
    .evaluate((face) => {
      const { a, b } = new DOMMatrix(getComputedStyle(face).transform);
      return Math.atan2(b, a) / (2 * Math.PI);
    });
}

/** Returns the index under the pointer of a wheel whose arcs are proportional to `weights`. */
export async function findPointerIndex(page: Page, weights: number[]): Promise<number> {
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let remainingWeight = ((1 - (await readRotationTurns(page))) % 1) * totalWeight;
  return weights.findIndex((weight) => (remainingWeight -= weight) < 0);
}

/** Returns the label that is closest in direction to the pointer, as seen from the hub. */
export function readLabelAtPointer(
  page: Page,
  pointerDirection = { x: 0, y: -1 },
): Promise<string> {
  return page
    .getByTestId('wheel-face')
    .last()
    .evaluate((face, pointer) => {
      const hub = face.getBoundingClientRect();
      const labels = [];
      const walker = document.createTreeWalker(face, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const box = walker.currentNode.parentElement.getBoundingClientRect();
        const x = box.x + box.width / 2 - (hub.x + hub.width / 2);
        const y = box.y + box.height / 2 - (hub.y + hub.height / 2);
        labels.push({
          text: walker.currentNode.textContent,
          cosine: (x * pointer.x + y * pointer.y) / Math.hypot(x, y),
        });
      }
      return labels.sort((first, second) => second.cosine - first.cosine)[0].text;
    }, pointerDirection);
}
