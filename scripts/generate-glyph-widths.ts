// Measures the label fonts for src/features/wheel/face/measureText.ts. Run it after a font changes:
// npx tsx scripts/generate-glyph-widths.ts

import { readFile, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

import { launchBrowser } from '../e2e/support/browser';

const OUTPUT_PATH = 'src/features/wheel/face/glyphWidths.json';
const FONT_PATHS = {
  sans: 'node_modules/@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
  serif: 'node_modules/@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf',
};
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

/** Returns the advance of each printable ASCII character, in hundredths of an em. */
async function measureFont(fontPath: string): Promise<number[]> {
  const fontData = await readFile(fontPath, 'base64');
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    return await page.evaluate(
      async ({ source, characters }) => {
        document.fonts.add(await new FontFace('label', source).load());
        const context = document.createElement('canvas').getContext('2d')!;
        context.font = '1000px label';
        return characters.map((character) => Math.round(context.measureText(character).width / 10));
      },
      { source: `url(data:font/ttf;base64,${fontData})`, characters: PRINTABLE_ASCII },
    );
  } finally {
    await browser.close();
  }
}

async function writeGlyphWidths(): Promise<void> {
  const widths = {
    sans: await measureFont(FONT_PATHS.sans),
    serif: await measureFont(FONT_PATHS.serif),
  };
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(widths), options));
}

void writeGlyphWidths();
