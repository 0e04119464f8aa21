export { WheelEditor } from './WheelEditor';
