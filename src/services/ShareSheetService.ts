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
  /** An iPad centers this popover on the screen. */
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile, anchor?: ShareAnchor): Promise<void>;
}
