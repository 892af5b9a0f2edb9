import escapeHtml from 'escape-html';

const STYLE = `
  body { font: 14px/1.5 sans-serif; max-width: 640px; margin: 24px auto; padding: 0 16px }
  h1 { font-size: 22px; margin: 0 } h2 { font-size: 15px; margin: 20px 0 4px } p { margin: 0 }
  table { width: 100%; margin-top: 8px; border-collapse: collapse; break-inside: avoid }
  td { padding: 4px 0; border-bottom: 1px solid #ddd } td + td { text-align: right }
  small { display: block; color: #555 } .total { font-weight: bold }`;

function renderRow({ label, detail = '', value, isTotal }) {
  return `<tr class="${isTotal ? 'total' : ''}">
    <td>${escapeHtml(label)}<small>${escapeHtml(detail)}</small></td><td>${escapeHtml(value)}</td></tr>`;
}

function renderSection({ heading, rows }) {
  return `${heading ? `<h2>${escapeHtml(heading)}</h2>` : ''}<table>${rows.map(renderRow).join('')}</table>`;
}

/** `sections` is `[{ heading?, rows: [{ label, detail?, value, isTotal? }] }]`. */
export function renderDocumentHtml({ title, introLines, sections }) {
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <h1>${escapeHtml(title)}</h1>${introLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('')}
    ${sections.map(renderSection).join('')}`;
}

export function renderDocumentText({ title, introLines, sections }) {
  const rowLines = sections.flatMap(({ rows }) =>
    rows.map(({ label, value }) => `${label}: ${value}`),
  );
  return [title, ...introLines, '', ...rowLines].join('\n');
}
