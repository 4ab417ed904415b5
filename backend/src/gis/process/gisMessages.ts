import type { ServerExportFormat } from '@latvus/domain/exports/exportFormats.ts';

import type { PreviewOptions } from '../createPreview.ts';

/** The result goes to the file at `outputPath`, so the API process never parses or serialises it. */
export type GisTask = { sourcePath: string; outputPath: string } & (
  { type: 'preview'; fileName: string; options: PreviewOptions } | { type: 'export'; format: ServerExportFormat }
);

export interface GisReply {
  /** The process's resident set size after the task. */
  memoryBytes: number;
  /** `detail` is for the log. */
  error?: { status: number; code: string; message: string; detail?: string };
}
