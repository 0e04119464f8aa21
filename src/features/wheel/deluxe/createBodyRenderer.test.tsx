import { createBodyRenderer } from './createBodyRenderer';

/** A context whose constants are their own names and whose methods do nothing. */
function createContext() {
  const members = {
    drawingBufferWidth: 300,
    drawingBufferHeight: 300,
    getContextAttributes: () => ({ alpha: true }),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getParameter: (name) =>
      ({ VERSION: 'WebGL 2.0', SCISSOR_BOX: [0, 0, 0, 0], VIEWPORT: [0, 0, 0, 0] })[name] ?? 16,
  };
  return new Proxy(members, {
    get: (target, name) => target[name] ?? (/^[A-Z]/.test(name) ? name : () => null),
  });
}

describe('createBodyRenderer', () => {
  const { FinalizationRegistry } = globalThis;
  afterEach(() => {
    globalThis.FinalizationRegistry = FinalizationRegistry;
  });

  // three needs it from 0.187 on, which is why package.json stays below that version.
  it('starts without FinalizationRegistry, which Hermes lacks', () => {
    delete globalThis.FinalizationRegistry;

    expect(() => createBodyRenderer(createContext()).dispose()).not.toThrow();
  });
});
