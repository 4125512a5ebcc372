import { html, type Html, type HtmlValue } from './html';

export interface Column {
  heading: string;
  /** Columns without it share the remaining width. */
  widthPercent?: number;
}

interface TableSection {
  title: string;
  columns: Column[];
  rows: HtmlValue[][];
  /** Without it, a section that has no rows is left out. */
  emptyText?: string;
}

export const DATE_TIME_WIDTH_PERCENT = 20;

export function renderTableSection({ title, columns, rows, emptyText }: TableSection): Html | null {
  if (rows.length === 0) {
    return emptyText
      ? html`<h2>${title}</h2>
          <p>${emptyText}</p>`
      : null;
  }
  const headings = columns.map(
    ({ heading, widthPercent }) =>
      html`<th scope="col" style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">
        ${heading}
      </th>`,
  );
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          cells =>
            html`<tr>
              ${cells.map(cell => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>`;
}

/** Renders a cell's main text over a smaller second line. */
export function renderTwoLines(mainText: HtmlValue, secondText: HtmlValue): Html {
  return html`${mainText}${secondText ? html`<br /><small>${secondText}</small>` : null}`;
}

export function renderEmphasis(text: string, tone: string | null): Html {
  return html`<span class="${tone}">${text}</span>`;
}
