import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheetService } from '../ShareSheetService';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
} as const;

export const shareSheetService: ShareSheetService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, type, content }, anchor) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { ...FILE_TYPES[type], anchor });
  },
};
