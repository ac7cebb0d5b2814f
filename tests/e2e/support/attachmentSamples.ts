import { readFileSync } from 'node:fs';
import { buildEpub } from '../../../dev/epub/buildEpub';

const imageBytes = readFileSync('android/app/src/main/res/drawable-xhdpi/bootsplash_logo.png');

export const samplePhoto = { name: 'photo.png', mimeType: 'image/png', buffer: imageBytes };

export const sampleEpub = {
  name: 'alice.epub',
  mimeType: 'application/epub+zip',
  buffer: Buffer.from(
    buildEpub({
      title: 'Alice in Wonderland',
      authors: ['Lewis Carroll'],
      chapters: [{ title: 'Down the Rabbit-Hole', body: '<p>Alice was very tired.</p>' }],
      resources: { 'cover.png': imageBytes },
      coverFileName: 'cover.png',
    }),
  ),
};

export const samplePdf = {
  name: 'homework.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7 homework'),
};

export function createSampleTrack(name: string) {
  return { name, mimeType: 'audio/mpeg', buffer: readFileSync('tests/fixtures/tone-5s.mp3') };
}
