import { source as axeSource } from 'axe-core';

import { loadScenes, openScene } from './scenes';
import { registerPreview } from './support/registerPreview';

const preview = registerPreview();

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, select, [role="button"], [role="switch"], [role="radio"], [role="tab"], [role="checkbox"]';
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  rules: {
    // A phone reads a row's description from accessibilityHint, which the browser build drops.
    'label-content-name-mismatch': { enabled: false },
  },
};

async function findAxeViolations(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(
    (options) => window.axe.run('#root', options),
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
    MIN_TARGET_SIZE,
  );
}

// The theme and style galleries repeat the Spin screen. Scenes alternate between their themes.
const scenes = loadScenes()
  .filter(({ name }) => !/^(theme|style)-/.test(name))
  .map((scene, index) => {
    const themes = scene.themes ?? [0, 5];
    return {
      ...scene,
      theme: themes[index % themes.length],
      device: scene.devices?.[0] ?? 'small',
    };
  });

describe('accessibility', () => {
  it.each(scenes)('$name has no WCAG 2.1 AA violation and no small target', async (scene) => {
    const page = await openScene(preview, scene, scene);

    expect([...(await findAxeViolations(page)), ...(await findSmallTargets(page))]).toEqual([]);
  });
});
