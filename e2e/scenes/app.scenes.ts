import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'app-error',
    async prepare(page) {
      await page.getByTestId('dev-panel-handle').click();
      await page.getByLabel('Throw a render error').click();
    },
  },
];
