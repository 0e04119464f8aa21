export { Backdrop } from './Backdrop';
export { GradientPath, type Gradient, type GradientStop } from './GradientPath';
export * from './paths';
