import { Notice } from '@/components/common/Notice';
import { useOpenSheet } from '@/components/common/Overlay';
import { Sheet } from '@/components/common/Sheet';
import { useToast } from '@/components/common/Toast';
import { createFileName } from '@/domain/fileName';
import { formatCount } from '@/domain/formatCount';
import type { LibraryPreset } from '@/domain/presets/preset';
import {
  formatPresetFile,
  MAX_PRESET_FILE_BYTE_COUNT,
  MAX_PRESET_FILE_MEGABYTES,
  PRESET_FILE_MIME_TYPE,
  type PresetFileContent,
} from '@/domain/presets/presetFile';
import type { PickedFile } from '@/services/services';
import { useInstrument } from '@/session/instrument';
import { importContent, readBackup, type ImportCounts } from '@/storage/transfer';

interface LibraryTransfer {
  sharePreset: (preset: LibraryPreset) => Promise<void>;
  shareBackup: () => Promise<void>;
  /** Imports all of `files` or none. Resolves to whether it did. */
  importFiles: (files: readonly PickedFile[]) => Promise<boolean>;
}

interface Failure {
  fileName: string;
  message: string;
}

async function readPresetFile(file: PickedFile): Promise<PresetFileContent | Failure> {
  const fileName = file.name;
  if (file.byteCount > MAX_PRESET_FILE_BYTE_COUNT) {
    return {
      fileName,
      message: `This file is larger than ${MAX_PRESET_FILE_MEGABYTES} MB, the limit for a preset file.`,
    };
  }
  const { parsePresetFile, PresetFileError } = await import('@/domain/presets/parsePresetFile');
  try {
    return parsePresetFile(await file.readBytes());
  } catch (error) {
    return {
      fileName,
      message: error instanceof PresetFileError ? error.message : 'This file couldn’t be read.',
    };
  }
}

function formatNonzeroCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [formatCount(count, noun)];
}

function describeImport(counts: readonly ImportCounts[]): string {
  const sum = (key: keyof ImportCounts): number => counts.reduce((total, count) => total + count[key], 0);
  const parts = [
    ...formatNonzeroCount(sum('presetCount'), 'sound'),
    ...formatNonzeroCount(sum('tuningCount'), 'tuning'),
  ];
  return parts.length === 0 ? 'Your library already has all of that' : `Imported ${parts.join(' and ')}`;
}

export function useLibraryTransfer(): LibraryTransfer {
  const { library, services } = useInstrument();
  const showToast = useToast();
  const openSheet = useOpenSheet();

  function showFailure({ fileName, message }: Failure): void {
    openSheet((close) => (
      <Sheet title="Nothing was imported" testID="preset-import-failure" onClose={close}>
        <Notice tone="error" title={fileName} message={message} />
      </Sheet>
    ));
  }

  async function shareContent(title: string, content: PresetFileContent): Promise<void> {
    try {
      await services.files.shareText(
        createFileName(title, 'json'),
        formatPresetFile(content),
        PRESET_FILE_MIME_TYPE,
      );
    } catch (error) {
      console.warn('Sharing a preset file failed', error);
      showToast({
        isError: true,
        message: 'The file couldn’t be shared. Check that the device has free storage.',
      });
    }
  }

  async function shareBackup(): Promise<void> {
    const content = library.read(readBackup, null);
    if (content === null)
      showToast({ isError: true, message: 'Your library can’t be opened, so it can’t be backed up.' });
    else await shareContent(`Microtonal library ${new Date().toISOString().slice(0, 10)}`, content);
  }

  async function importFiles(files: readonly PickedFile[]): Promise<boolean> {
    const contents: PresetFileContent[] = [];
    for (const file of files) {
      const result = await readPresetFile(file);
      if ('message' in result) {
        showFailure(result);
        return false;
      }
      contents.push(result);
    }
    let counts: ImportCounts[] = [];
    const isImported = library.write((database) => {
      counts = contents.map((content) => importContent(database, content, services.createUuid));
    });
    if (isImported) showToast({ message: describeImport(counts) });
    return isImported;
  }

  return {
    sharePreset: (preset) =>
      shareContent(preset.name, {
        presets: [{ ...preset, isFavorite: false }],
        tunings: [],
        favoriteFactoryIds: [],
      }),
    shareBackup,
    importFiles,
  };
}
