import { useToast } from '@/components/common/Toast';
import type { Script } from '@/domain/engine/script';
import { joinRecordingScript } from '@/domain/take/take';
import { useLibrary } from '@/session/useLibrary';
import { useTakeControllers } from '@/session/useTakes';
import { readTakeScript } from '@/storage/takes';

/** Returns a function that reads the script of a listed take. On failure it tells the user and returns null. */
export function useScriptLoader(): (takeId: string) => Script | null {
  const library = useLibrary();
  const { recorder } = useTakeControllers();
  const showToast = useToast();
  return (takeId) => {
    const unsavedRecording = recorder.store.getState().unsavedRecordings.find(({ id }) => id === takeId);
    if (unsavedRecording) return joinRecordingScript(unsavedRecording);
    const script = library.read((database) => readTakeScript(database, takeId), null);
    if (script === null) showToast({ isError: true, message: 'This take can’t be read.' });
    return script;
  };
}
