import type { FileAccess, PickedFile } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Stands in for the share sheet. */
export function downloadFile(file: File): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserFiles(): FileAccess {
  return {
    pickFiles: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
        input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].map(toPickedFile));
        input.click();
      }),
    shareText: async (fileName, text, type) => downloadFile(new File([text], fileName, { type })),
  };
}

/** A file that is dropped on the page stands in for one that another app opens. */
export function subscribeToDroppedFiles(listener: (file: PickedFile) => void): Unsubscribe {
  const controller = new AbortController();
  const handleDrop = (event: DragEvent): void => {
    event.preventDefault();
    for (const file of event.dataTransfer?.files ?? []) listener(toPickedFile(file));
  };
  window.addEventListener('dragover', (event) => event.preventDefault(), controller);
  window.addEventListener('drop', handleDrop, controller);
  return () => controller.abort();
}
