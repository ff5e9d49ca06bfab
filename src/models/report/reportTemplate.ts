/** The report is printed on white paper, so it does not use the app's dark palette. */
const STYLE_SHEET = `
@page {
  size: A4;
  margin: 10mm 14mm 16mm;
  @bottom-left { content: "Commissioning report, made with Twinlead"; font: 8pt Roboto, sans-serif; color: #555; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt Roboto, sans-serif; color: #555; }
}
body { margin: 0; font: 9pt/1.35 Roboto, sans-serif; color: #1a1a1a; overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
table { width: 100%; border-spacing: 0; }
thead { display: table-header-group; break-inside: avoid; }
td { padding: 0; vertical-align: top; }
.pages { table-layout: fixed; }
.page-header, header { display: flex; justify-content: space-between; padding-bottom: 7pt; }
.page-header { color: #555; }
header { align-items: baseline; border-bottom: 2pt solid #5a1420; }
.page-header div, header div { min-width: 0; }
h1 { flex: none; margin: 0; font-size: 20pt; color: #5a1420; }
h2 { margin: 9pt 0 3pt; font-size: 11pt; color: #5a1420; break-after: avoid; }
p { margin: 0 0 4pt; }
.subject { padding-left: 16pt; font-size: 13pt; text-align: right; }
.date { flex: none; padding-left: 16pt; text-align: right; }
dl { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); grid-gap: 5pt 8pt; margin: 8pt 0; }
dd { margin: 0; font-weight: bold; }
.muted, .unchecked, dt { color: #555; }
.totals { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; grid-gap: 8pt; margin-bottom: 6pt; }
.totals div { padding: 3pt 8pt; border: 0.5pt solid #bbb; border-radius: 4pt; white-space: nowrap; }
.totals b { margin-right: 2pt; font-size: 15pt; }
.warning, .failures { margin-bottom: 6pt; padding: 5pt 10pt; border-left: 3pt solid #a86400; background: #fff5e0; }
.failures { border-color: #b3261e; background: #fdeeed; }
.notes { white-space: pre-wrap; }
.legend { font-size: 8pt; break-after: avoid; }
.data { font-size: 8.5pt; }
.data th, .data td { max-width: 120pt; padding: 1.5pt 4pt; border-bottom: 0.5pt solid #ccc; }
.data th { background: #eee; text-align: left; }
.data tr, .unbroken { break-inside: avoid; }
.group { font-weight: bold; color: #5a1420; break-after: avoid; }
.data .group td { padding-top: 5pt; }
.name { word-break: break-word; }
.nowrap, .count { white-space: nowrap; }
.name, .result { min-width: 72pt; }
.limits { min-width: 52pt; }
.number { min-width: 32pt; }
.data .number, .data .count { padding-right: 8pt; text-align: right; }
.data .wide { max-width: 220pt; }
.pass, .written { color: #13692e; font-weight: bold; }
.fail { color: #b3261e; font-weight: bold; }
footer { display: grid; grid-template-columns: repeat(3, 1fr); grid-gap: 20pt; padding-top: 28pt; }
footer div { padding-top: 3pt; border-top: 0.5pt solid #555; }
`;

const SUMMARY_SECTION = `
<h2>Results of {{content}}</h2>
<div class="totals">
  {{#totals}}<div class="{{#count}}{{key}}{{/count}}"><b>{{count}}</b> {{name}}</div>{{/totals}}
</div>
{{#failures.length}}<div class="failures">{{#failures}}<div>{{.}}</div>{{/failures}}</div>{{/failures.length}}
{{^isLive}}<p class="warning">The device was not being read when this report was made, so no reading is live.</p>{{/isLive}}`;

const READINGS_SECTION = `
<h2>Readings</h2>
<p class="muted legend">Pass: a live value inside its limits. Read: a live value that has no limits. Fail: a value outside its limits, no measurement where limits are set, or a register that could not be read.</p>
<table class="data">
  <thead><tr>
    <th>Register</th><th>Slave</th><th>Address</th>
    <th class="number">Value</th><th>Limits</th><th>Time</th><th>Result</th>
  </tr></thead>
  {{#sections}}
  {{#title}}<tr class="group"><td colspan="7">{{title}}</td></tr>{{/title}}
  {{#checks}}
  <tr>
    <td class="name">{{label}}</td><td>{{slaveId}}</td><td class="nowrap">{{address}}</td>
    <td class="number"><b>{{value}}</b></td><td class="limits">{{limits}}</td><td>{{time}}</td>
    <td class="result {{outcome}}">{{result}}{{#reason}}: {{reason}}{{/reason}}</td>
  </tr>
  {{/checks}}
  {{/sections}}
</table>`;

const WRITES_SECTION = `
<h2>Writes</h2>
{{^writes}}<p class="muted">No write is on record.</p>{{/writes}}
{{#writes.length}}
<p class="muted legend">Written: the new value was read back. Accepted: the device acknowledged it. Not confirmed: it may or may not have taken effect. {{droppedWritesText}}</p>
<table class="data">
  <thead><tr>
    <th>Register</th><th>Slave</th><th>Address</th>
    <th class="number">Old</th><th class="number">New</th><th class="number">Read back</th>
    <th>Time</th><th>Result</th>
  </tr></thead>
  {{#writes}}
  <tr>
    <td class="name">{{label}}</td><td>{{slaveId}}</td><td class="nowrap">{{address}}</td>
    <td class="number">{{oldValue}}</td><td class="number"><b>{{newValue}}</b></td><td class="number">{{readBackValue}}</td>
    <td><span class="nowrap">{{date}}</span> {{time}}</td>
    <td class="result"><div class="{{outcome}}">{{result}}</div>{{#repetition}}<div class="muted">{{repetition}}</div>{{/repetition}}</td>
  </tr>
  {{/writes}}
</table>
{{/writes.length}}`;

const EVENTS_SECTION = `
{{#events}}
<div class="unbroken">
<h2>Events</h2>
<p>{{summary}} in the latest {{activity}} session.{{#isTruncated}} The last {{rows.length}} entries are listed.{{/isTruncated}}</p>
{{#rows.length}}
<table class="data">
  <thead><tr><th>Time</th><th>Event</th><th>Details</th></tr></thead>
  {{#rows}}<tr><td>{{time}}</td><td class="wide">{{title}}</td><td class="wide">{{detail}}</td></tr>{{/rows}}
</table>
{{/rows.length}}
</div>
{{/events}}`;

const STATISTICS_SECTION = `
<h2>Link statistics</h2>
{{^slaves}}<p class="muted">No request is on record.</p>{{/slaves}}
{{#slaves.length}}
<p class="muted legend">Counts {{#events}}the reads of the latest {{activity}} session, plus {{/events}}{{#hasOwnReads}}the reads for this report, plus {{/hasOwnReads}}the writes listed above except broadcasts.</p>
<table class="data">
  <thead><tr>
    <th>Slave</th><th class="count">Reads</th><th class="count">Writes</th><th class="count">Good</th><th class="count">Errors</th>
    <th class="count">Fastest</th><th class="count">Average</th><th class="count">Slowest</th><th>Errors by cause</th>
  </tr></thead>
  {{#slaves}}
  <tr>
    <td>{{slaveId}}</td><td class="count">{{readCount}}</td><td class="count">{{writeCount}}</td>
    <td class="count">{{successCount}}</td><td class="count">{{errorCount}}</td>
    {{#responseTimes}}<td class="count">{{.}}</td>{{/responseTimes}}
    <td class="wide">{{#causes}}<div>{{.}}</div>{{/causes}}{{^causes}}None{{/causes}}</td>
  </tr>
  {{/slaves}}
</table>
{{/slaves.length}}`;

/**
 * A Mustache template; renderReport supplies its values. The page header is the thead of a table
 * around the whole document, because @page margin boxes need Chromium 131. An older WebView omits
 * only the footer with the page numbers.
 */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Commissioning report: {{profileName}}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<table class="pages">
<thead><tr><td><div class="page-header"><div>{{pageHeader}}</div><div class="date">{{date}}, {{time}}</div></div></td></tr></thead>
<tbody><tr><td>
<header><h1>Commissioning report</h1><div class="subject">{{profileName}}</div></header>
<dl>{{#details}}<div><dt>{{label}}</dt><dd>{{text}}</dd></div>{{/details}}</dl>
${SUMMARY_SECTION}
{{#notes}}<h2>Notes</h2><p class="notes">{{notes}}</p>{{/notes}}
${READINGS_SECTION}
${WRITES_SECTION}
${EVENTS_SECTION}
<div class="unbroken">
${STATISTICS_SECTION}
<footer class="muted"><div>Technician’s signature</div><div>Client’s signature</div><div>Date</div></footer>
</div>
</td></tr></tbody>
</table>
</body>
</html>`;
