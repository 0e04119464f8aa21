import type { ThemeColors } from '../../../theme';
import type { Point } from '../paths';

/** Lengths are in scene units, in which a phone is about 390 wide. */
export interface SceneProps {
  width: number;
  height: number;
  /** Where the wheel sits. */
  focus: Point;
  /** Distance from `focus` to the farthest corner. */
  reach: number;
  colors: ThemeColors;
  palette: readonly string[];
}
