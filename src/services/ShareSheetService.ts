export interface SharedFile {
  name: string;
  type: 'csv' | 'png';
  content: string | Uint8Array;
}

/** The control that opened the sheet, in window coordinates. An iPad points its popover at it. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ShareSheetService {
  /** `anchorHandle` is the anchor's node handle, which React Native's `Share` takes instead. */
  shareText(message: string, anchorHandle?: number): Promise<void>;
  shareFile(file: SharedFile, anchor?: ShareAnchor): Promise<void>;
}
