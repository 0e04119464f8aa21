export { SpinProvider } from './SpinProvider';
export { useTestSpin, type TestSpin } from './useTestSpin';
