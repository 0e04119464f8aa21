import { settingsSchema, type Settings } from '../../domain/settings';
import { parseKeyNumbers, type DocumentStorage, type ReadResult } from './documentStorage';
import { KEY_PREFIXES } from './storageSchema';

export interface SettingsRepository {
  read(): Promise<ReadResult<Settings>>;
  write(settings: Settings): Promise<void>;
}

/** The highest-numbered key is current. If it is unreadable, the next write uses a new key. */
export function createSettingsRepository(documents: DocumentStorage): SettingsRepository {
  const prefix = KEY_PREFIXES.settings;

  async function findKeyNumber(): Promise<number> {
    return parseKeyNumbers(await documents.listKeys(prefix), prefix)[0] ?? 0;
  }

  return {
    read: async () => documents.tryRead(`${prefix}${await findKeyNumber()}`, settingsSchema),
    async write(settings) {
      const keyNumber = await findKeyNumber();
      const { status } = await documents.tryRead(`${prefix}${keyNumber}`, settingsSchema);
      await documents.write(
        `${prefix}${status === 'unreadable' ? keyNumber + 1 : keyNumber}`,
        settings,
      );
    },
  };
}
