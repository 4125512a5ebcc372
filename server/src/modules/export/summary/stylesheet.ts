import { html } from './html';

/**
 * Repeats the light theme's colours, since the server does not depend on the clients' packages.
 * Words or weight carry every status too, for a monochrome printer.
 */
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  :root {
    --text: #1d1a49;
    --muted: #625f87;
    --tint: #f1f0f9;
    --border: #e8e7f2;
    --primary: #0f6ac0;
    --accent: #7a4bd0;
    --warning: #9a5200;
    --danger: #c81e1e;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: white;
    color: var(--text);
    font:
      9.5pt/1.4 Inter,
      -apple-system,
      Roboto,
      'Segoe UI',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  @media screen {
    body {
      min-width: 640px;
      max-width: 210mm;
      margin: auto;
      padding: 24px;
    }
  }
  @media screen and (max-width: 480px) {
    body {
      zoom: 0.45;
    }
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    padding-bottom: 8pt;
    border-bottom: 2pt solid var(--accent);
  }
  h1 {
    font-size: 19pt;
    line-height: 1.2;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 12pt;
    break-after: avoid;
  }
  .brand {
    text-align: right;
  }
  .brand strong {
    font-size: 15pt;
  }
  .brand svg {
    width: 17pt;
    vertical-align: -3pt;
    color: var(--accent);
  }
  dl {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 8pt;
    margin-top: 10pt;
  }
  dt,
  small {
    color: var(--muted);
    font-size: 8.5pt;
    font-weight: 400;
  }
  .figures div {
    padding: 7pt 10pt;
    border-radius: 10pt;
    background: var(--tint);
  }
  .figures dd {
    font-size: 15pt;
    font-weight: 700;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th {
    color: var(--muted);
    font-size: 8.5pt;
    font-weight: 600;
    text-align: left;
  }
  th,
  td {
    padding: 3.5pt 8pt 3.5pt 0;
    border-bottom: 0.75pt solid var(--border);
    vertical-align: top;
  }
  tr,
  figure,
  footer {
    break-inside: avoid;
  }
  .warning {
    color: var(--warning);
    font-weight: 700;
  }
  .danger {
    color: var(--danger);
    font-weight: 700;
  }
  .reading {
    display: inline-block;
    margin-right: 8pt;
  }
  .charts {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 10pt 16pt;
  }
  figcaption {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
  }
  figure svg {
    width: 100%;
    overflow: visible;
  }
  figure text {
    fill: var(--muted);
    font-size: 10px;
  }
  .grid-line {
    stroke: var(--border);
  }
  .series {
    color: var(--primary);
    fill: currentColor;
  }
  .series + .series {
    color: var(--accent);
  }
  .series polyline {
    fill: none;
    stroke: currentColor;
    stroke-width: 1.3;
    stroke-linejoin: round;
  }
  .series rect {
    fill: currentColor;
  }
  footer {
    margin-top: 16pt;
    color: var(--muted);
    font-size: 8pt;
  }
</style>`;
