// The process that reads menu files for the server. See reader-process.ts.
import { Refusal } from '../platform/refusal';
import { readMenuFile } from './read-menu-file';
import type { ReaderJob, ReaderReply } from './reader-process';

async function answer({ bytes, options }: ReaderJob): Promise<ReaderReply> {
  try {
    return { file: await readMenuFile(bytes, options) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { crash: error };
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

process.on('message', (job: ReaderJob) => void answer(job).then((reply) => process.send?.(reply)));
