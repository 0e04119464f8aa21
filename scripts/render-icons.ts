import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../e2e/support/browser';

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');
const IMAGE_SIZE = 1024;

/** The SVG sources span Android's 108 dp canvas, of which a launcher shows the central 72 dp. */
const CROPPED_SCALE = 108 / 72;

interface ImageDefinition {
  fileName: string;
  /** SVG file names, from back to front. */
  layers: string[];
  scale: number;
}

const IMAGES: ImageDefinition[] = [
  { fileName: 'icon.png', layers: ['stage.svg', 'wheel.svg'], scale: CROPPED_SCALE },
  { fileName: 'splash.png', layers: ['wheel.svg'], scale: CROPPED_SCALE },
  { fileName: 'adaptive-background.png', layers: ['stage.svg'], scale: 1 },
  { fileName: 'adaptive-foreground.png', layers: ['wheel.svg'], scale: 1 },
  { fileName: 'adaptive-monochrome.png', layers: ['monochrome.svg'], scale: 1 },
];

function createLayerHtml(fileName: string, scale: number): string {
  const base64 = readFileSync(path.join(BRAND_DIRECTORY, fileName), 'base64');
  const size = IMAGE_SIZE * scale;
  const offset = (IMAGE_SIZE - size) / 2;
  const style = `position: fixed; top: ${offset}px; left: ${offset}px; width: ${size}px`;
  return `<img style="${style}" src="data:image/svg+xml;base64,${base64}">`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const { fileName, layers, scale } of IMAGES) {
      await page.setContent(layers.map((layer) => createLayerHtml(layer, scale)).join(''));
      await page.screenshot({ path: path.join(BRAND_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/brand/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
