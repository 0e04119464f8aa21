export { ThemePicker } from './ThemePicker';
export { WheelTile } from './WheelTile';
