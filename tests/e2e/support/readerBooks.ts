import { buildEntries, zipEntries, type EpubEntries } from '../../../dev/epub/buildEpub';
import { generateParagraphs } from '../../../dev/epub/generateContent';

export const NOVEL_TITLE = 'The Wind in the Willows';
export const EXTERNAL_URL = 'https://willows.example/map';
export const FOOTNOTE_TEXT = 'A wash of lime and water, used to paint walls white.';

const OPENING = `<p>The Mole had been working very hard all the morning, spring-cleaning his little home.
First with brooms, then with dusters; then on ladders and steps and chairs, with a brush and a pail of
whitewash<a epub:type="noteref" href="chapter-3.xhtml#note"><sup>1</sup></a> till he had dust in his throat
and eyes. Spring was moving in the air above and in the earth below and around him.</p>
<p>See the <a href="${EXTERNAL_URL}">map</a> or go <a href="chapter-3.xhtml">onward</a> now.</p>`;

const NESTED_CONTENTS = `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<body><nav epub:type="toc"><ol>
<li><a href="chapter-1.xhtml">The River Bank</a></li>
<li><a href="chapter-2.xhtml">The Open Road</a><ol>
<li><a href="chapter-2.xhtml#caravan">The caravan</a></li>
<li><a href="chapter-2.xhtml#car">In which Toad meets a motor-car, and thinks of nothing else thereafter</a></li>
</ol></li>
<li><a href="chapter-3.xhtml">The Wild Wood</a></li>
</ol></nav></body></html>`;

export function buildNovelEntries(): EpubEntries {
  const chapters = [
    { title: 'The River Bank', body: `${OPENING}${generateParagraphs(12, 1)}` },
    {
      title: 'The Open Road',
      body: `<h1>The Open Road</h1>${generateParagraphs(4, 2)}<h2 id="caravan">The caravan</h2>
        ${generateParagraphs(4, 3)}<h2 id="car">The motor-car</h2><p>Poop-poop!</p>${generateParagraphs(4, 4)}`,
    },
    {
      title: 'The Wild Wood',
      body: `<h1>The Wild Wood</h1><p id="note">${FOOTNOTE_TEXT}</p>${generateParagraphs(5, 5)}<p>Finis.</p>`,
    },
  ];
  return { ...buildEntries({ title: NOVEL_TITLE, chapters }), 'OEBPS/nav.xhtml': NESTED_CONTENTS };
}

export const NOVEL = zipEntries(buildNovelEntries());
