import { startPreview, type AppOptions } from './preview';

/** Starts the preview for the calling test file. An uncaught page error fails its test. */
export function registerPreview() {
  let preview;
  beforeAll(async () => {
    preview = await startPreview();
  });
  afterEach(async () => {
    expect(await preview.closePages()).toEqual([]);
  });
  afterAll(() => preview.stop());
  return { openApp: (options?: AppOptions) => preview.openApp(options) };
}
