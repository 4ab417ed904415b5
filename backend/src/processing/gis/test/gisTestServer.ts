import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';

import { createTeamAdmin } from '../../../../../dev/test/apiClient.ts';
import { createTestDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../../../dev/test/testServer.ts';

export const hasNativeGdal = spawnSync('ogrinfo', ['--version']).status === 0;

/** Call at the top level of a test file. */
export async function startGisTestServer() {
  const server = await startTestServer({ storage: 'memory', hasWorker: false });
  afterAll(() => server.stop());
  const client = await createTeamAdmin(server.url);

  function requestPreview(fileName, content, fields = {}) {
    return client.upload('/imports/preview', fields, { bytes: Buffer.from(content), fileName });
  }

  async function previewFile(fileName, content, fields?) {
    const { status, body } = await requestPreview(fileName, content, fields);
    expect(status, body.message).toBe(200);
    return body;
  }

  async function exportTable(format, table) {
    const { status, bytes } = await client.request('POST', `/exports?format=${format}`, table);
    expect(status).toBe(200);
    return bytes;
  }

  return { server, client, requestPreview, previewFile, exportTable };
}

/** Runs a native GDAL command in a temporary directory that holds `files`. */
export function runNativeGdal(command, commandArguments, files) {
  const directory = createTestDirectory();
  for (const [fileName, content] of Object.entries(files)) writeFileSync(join(directory, fileName), content);
  return { directory, output: execFileSync(command, commandArguments, { cwd: directory, encoding: 'utf8' }) };
}
