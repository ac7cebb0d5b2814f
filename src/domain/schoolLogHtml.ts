export const SCHOOL_LOG_COLUMNS = ['date', 'title', 'pages', 'minutes', 'readWith'] as const;

export type SchoolLogCells = Record<(typeof SCHOOL_LOG_COLUMNS)[number], string>;

export interface LabelledValue {
  label: string;
  value: string;
}

/** A school log's translated, unescaped text. */
export interface SchoolLogDocument {
  /** A BCP 47 tag. */
  locale: string;
  title: string;
  readerName: string;
  period: string;
  totals: LabelledValue[];
  headerRow: SchoolLogCells;
  rows: SchoolLogCells[];
  totalRow: SchoolLogCells;
  /** Null when no book was finished. */
  finishedBooks: LabelledValue | null;
  signatureLabel: string;
  signatureDateLabel: string;
}

// The page has no colours and no paper size, so it prints on any printer, on A4 and on Letter.
const STYLE_SHEET = `
@page { margin: 16mm; }
* { box-sizing: border-box; }
body {
  max-width: 190mm; margin: 0 auto; padding: 6mm 4mm; color: black; background: white;
  font: 10.5pt/1.4 system-ui, -apple-system, "Segoe UI", Roboto, "PingFang SC",
    "Noto Sans CJK SC", "Microsoft YaHei", sans-serif;
}
h1 { margin: 0; font-size: 22pt; line-height: 1.2; }
h1, td, p { overflow-wrap: anywhere; }
header p { margin: 1mm 0; }
.kind, dt, thead th { font-size: 8.5pt; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
dl { display: flex; margin: 6mm 0; border: 0.5pt solid gray; border-radius: 3mm; }
dl div { display: flex; flex: 1; flex-direction: column; justify-content: space-between; padding: 3mm; }
dl div + div { border-left: 0.5pt solid gray; }
dd { margin: 0; font-size: 17pt; font-weight: 600; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 2mm; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top; }
thead th { border-bottom: 1.2pt solid black; }
tr, footer { break-inside: avoid; }
.title { width: 34%; }
.readWith { width: 26%; }
.pages, .minutes { text-align: right; }
.total td { border-top: 1.2pt solid black; border-bottom: 0; font-weight: 700; }
footer { display: flex; gap: 12mm; padding-top: 20mm; }
footer div { flex: 1; padding-top: 1.5mm; border-top: 0.75pt solid black; font-size: 9pt; }
footer div:first-child { flex: 2; }
.date, .pages, .minutes { overflow-wrap: normal; }
@media (min-width: 140mm) { .date, .pages, thead th { white-space: nowrap; } .readWith { padding-left: 5mm; } }
@media print { body { max-width: none; padding: 0; } }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCells(cells: SchoolLogCells, tag: 'th' | 'td'): string {
  return SCHOOL_LOG_COLUMNS.map(
    (column) => `<${tag} class="${column}">${escapeHtml(cells[column])}</${tag}>`,
  ).join('');
}

function renderTotal({ label, value }: LabelledValue): string {
  return `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function renderNote({ label, value }: LabelledValue): string {
  return `<p><strong>${escapeHtml(label)}</strong> ${escapeHtml(value)}</p>`;
}

/** Returns a self-contained page: it runs no script and loads nothing. */
export function renderSchoolLogHtml(page: SchoolLogDocument): string {
  return `<!doctype html>
<html lang="${escapeHtml(page.locale)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${page.title} · ${page.readerName}`)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
<p class="kind">${escapeHtml(page.title)}</p>
<h1>${escapeHtml(page.readerName)}</h1>
<p>${escapeHtml(page.period)}</p>
</header>
<dl>${page.totals.map(renderTotal).join('')}</dl>
<table>
<thead><tr>${renderCells(page.headerRow, 'th')}</tr></thead>
<tbody>
${page.rows.map((row) => `<tr>${renderCells(row, 'td')}</tr>`).join('\n')}
<tr class="total">${renderCells(page.totalRow, 'td')}</tr>
</tbody>
</table>
${page.finishedBooks ? renderNote(page.finishedBooks) : ''}
<footer><div>${escapeHtml(page.signatureLabel)}</div><div>${escapeHtml(page.signatureDateLabel)}</div></footer>
</body>
</html>
`;
}
