import path from 'node:path';
import { startTemporaryServer } from '../../dev/commands/startTemporaryServer';
import { createFamily, signUp, type ApiMember } from '../../dev/demo/apiActions';
import { readManifest, type ManifestRow } from './manifest';
import { uploadFileToNewBook } from './uploadFile';

/** Decoders disagree by a frame or two about encoder padding. */
const DURATION_TOLERANCE_SECONDS = 0.1;

async function checkDuration(owner: ApiMember, trackId: string, row: ManifestRow): Promise<void> {
  const { data } = await owner.client.GET('/sync');
  const seconds = data?.rows.audio_tracks.find((track) => track.id === trackId)?.duration_seconds;
  const differenceSeconds = Math.abs(Number(seconds) - Number(row.duration_seconds));
  if (!(differenceSeconds <= DURATION_TOLERANCE_SECONDS)) {
    throw new Error(`duration_seconds is ${seconds}, expected ${row.duration_seconds}`);
  }
}

/** Uploads every EPUB and audio file of a corpus to a real server, and returns the failures. */
export async function checkUploads(corpusDirectory: string): Promise<string[]> {
  const server = await startTemporaryServer();
  try {
    const login = { email: 'corpus@example.com', password: 'corpus passphrase' };
    const owner = await createFamily(
      await signUp(server, { ...login, displayName: 'Mei' }),
      'Reed',
    );
    const failures: string[] = [];
    for (const kind of ['epub', 'audio'] as const) {
      for (const row of await readManifest(corpusDirectory, kind)) {
        try {
          const fileId = await uploadFileToNewBook(
            owner,
            path.join(corpusDirectory, row.file),
            kind,
          );
          if (kind === 'audio') await checkDuration(owner, fileId, row);
        } catch (error) {
          failures.push(`${row.file}: ${String(error)}`);
        }
      }
    }
    return failures;
  } finally {
    await server.stop();
  }
}
