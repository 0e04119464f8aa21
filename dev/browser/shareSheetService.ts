import type { ShareSheetService } from '../../src/services/ShareSheetService';

/** Stands in for the share sheet: text goes to the clipboard, and a file is downloaded. */
export const browserShareSheetService: ShareSheetService = {
  shareText: (message) => navigator.clipboard.writeText(message),

  async shareFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([typeof content === 'string' ? content : content.slice()]),
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
