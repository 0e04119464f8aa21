// Captures the scenes into screenshots/. Each option is a regular expression that narrows the set:
// npm run screenshots -- --scene '^spin' --device 'phone|small' --theme Gala
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getTheme } from '../src/theme/themes';
import { loadScenes, openScene } from './scenes';
import { startPreview, type DeviceName } from './support/preview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const DEFAULT_DEVICES: DeviceName[] = ['small', 'phone', 'landscape', 'tablet', 'tabletLandscape'];
const WORKER_COUNT = 3;
const DEFAULT_THEMES = [0, 5];

async function captureScreenshots(): Promise<void> {
  const pattern = { type: 'string', default: '' } as const;
  const { values } = parseArgs({
    options: {
      scene: pattern,
      device: pattern,
      theme: pattern,
      scale: { type: 'string', default: '2' },
    },
  });
  const captures = loadScenes()
    .filter(({ name }) => name.match(values.scene))
    .flatMap((scene) =>
      (scene.devices ?? DEFAULT_DEVICES)
        .filter((device) => device.match(values.device))
        .flatMap((device) =>
          (scene.themes ?? DEFAULT_THEMES).map((theme) => ({ scene, device, theme })),
        ),
    )
    .filter(({ theme }) => getTheme(theme).name.match(values.theme));

  async function runWorker(): Promise<void> {
    const preview = await startPreview();
    try {
      for (let capture = captures.shift(); capture; capture = captures.shift()) {
        const { scene, device, theme } = capture;
        const fileName = `${scene.name}.${device}.${getTheme(theme).name}.png`;
        const page = await openScene(preview, scene, {
          device,
          theme,
          scale: Number(values.scale),
        });
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
        console.log(fileName, ...(await preview.closePages()));
      }
    } finally {
      await preview.stop();
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}

void captureScreenshots();
