export interface OrientationService {
  /** A request only: large Android screens and resizable iOS windows ignore it. */
  lockLandscape(): Promise<void>;
  unlock(): Promise<void>;
}
