import { File, Paths } from 'expo-file-system';

import type { ExportJob, ExportResult, RenderRequest, WavExporter } from '@/services/synthEngine';

import type { Synth, WavExportResult } from '../../../modules/synth/src/Synth.nitro';
import { getCacheDirectory, prepareCacheFile } from '../files';
import { encodeOfflineRequest } from '../offlineRenderer';

const EXPORT_DIRECTORY_NAME = 'exports';

function describeResult({ status, errorMessage }: WavExportResult, fileUri: string): ExportResult {
  if (status === 'finished') return { status, fileUri };
  return status === 'failed' ? { status, message: errorMessage } : { status };
}

function startExport(binding: Synth, request: RenderRequest, fileName: string): ExportJob {
  try {
    const { uri } = prepareCacheFile(EXPORT_DIRECTORY_NAME, fileName);
    const filePath = decodeURIComponent(new URL(uri).pathname);
    const wavExport = binding.startWavExport(encodeOfflineRequest(request), filePath);
    return {
      getProgress: () => wavExport.progress,
      cancel: () => wavExport.cancel(),
      result: wavExport.getResult().then((result) => describeResult(result, uri)),
    };
  } catch (error) {
    const result = Promise.resolve<ExportResult>({ status: 'failed', message: String(error) });
    return { getProgress: () => 0, cancel: () => {}, result };
  }
}

export function createWavExporter(binding: Synth): WavExporter {
  return {
    getFreeByteCount: async () => Paths.availableDiskSpace,
    startExport: (request, fileName) => startExport(binding, request, fileName),
    deleteExport: (fileName) => new File(getCacheDirectory(EXPORT_DIRECTORY_NAME), fileName).delete(),
    deleteExports: () => {
      const directory = getCacheDirectory(EXPORT_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
