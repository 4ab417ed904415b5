import type { DocumentService } from '../../src/types/deviceServices.ts';
import { readBlob } from './browserFileStore.ts';

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

/** Downloads stand in for the share sheet. A page cannot write a PDF, so it saves HTML that opens the print dialog. */
export const browserDocuments: DocumentService = {
  shareFile: async (path) => downloadBlob(await readBlob(path), path.slice(path.lastIndexOf('/') + 1)),
  shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'message.txt'),
  sharePdf: async (html, fileName) =>
    downloadBlob(
      new Blob([html, '<script>onload = () => print();</script>'], { type: 'text/html' }),
      `${fileName}.html`,
    ),
};
