import type { AppOptions } from './preview';

const SCRIPT = `
  const getTime = performance.now.bind(performance);
  const requestFrame = requestAnimationFrame;
  performance.now = () => getTime() * 20;
  window.requestAnimationFrame = (callback) => requestFrame(() => callback(performance.now()));
`;

/** Animation time runs 20 times faster. The watchdog's clock does not, so it ends no spin. */
export const FAST_ANIMATION: AppOptions = {
  context: { reducedMotion: 'reduce' },
  setUpPage: (page) => page.addInitScript(SCRIPT),
};
