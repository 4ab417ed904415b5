import type { ServerExportFormat } from '@latvus/domain/exports/exportFormats.ts';
import type { Message } from '@latvus/domain/i18n/messages.ts';
import type { PreviewOptions } from '@latvus/domain/imports/importPreview.ts';

/** The result goes to the file at `outputPath`, so the API process never parses or serialises it. */
export type GisTask = { sourcePath: string; outputPath: string } & (
  { type: 'preview'; fileName: string; options: PreviewOptions } | { type: 'export'; format: ServerExportFormat }
);

export interface GisReply {
  /** Whether the process may be given another task. */
  isReusable: boolean;
  /** `cause` is for the log. */
  error?: { status: number; code: string; message: Message | string; cause?: string };
}
