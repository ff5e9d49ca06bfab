/** For white paper, so it does not use the app's dark palette. */
const STYLE_SHEET = `
@page {
  size: A4;
  margin: 14mm 14mm 16mm;
  @bottom-left { content: "Commissioning report, made with Twinlead"; font: 8pt Roboto, sans-serif; color: #555; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt Roboto, sans-serif; color: #555; }
}
body { margin: 0; font: 9pt/1.35 Roboto, sans-serif; color: #1a1a1a; overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 8pt; border-bottom: 2pt solid #5a1420; }
header div { min-width: 0; }
h1 { margin: 0; font-size: 20pt; color: #5a1420; }
h2 { margin: 11pt 0 4pt; font-size: 12pt; color: #5a1420; break-after: avoid; }
p { margin: 0 0 5pt; }
.subject { font-size: 13pt; }
.date { flex: none; padding-left: 16pt; text-align: right; }
.grid { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8pt; margin: 9pt 0; }
.muted, .unchecked, dt { color: #555; }
dd { margin: 0; font-size: 10pt; font-weight: bold; }
.count { padding: 4pt 10pt; border: 0.5pt solid #bbb; border-radius: 4pt; }
.count b { margin-right: 4pt; font-size: 16pt; }
.warning { padding: 6pt 10pt; border-left: 3pt solid #a86400; background: #fff5e0; }
.notes { white-space: pre-wrap; }
.legend { break-after: avoid; }
table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
th, td { max-width: 120pt; padding: 2.5pt 4pt; border-bottom: 0.5pt solid #ccc; text-align: left; vertical-align: top; }
th { background: #eee; }
tr, .closing { break-inside: avoid; }
.name { overflow-wrap: anywhere; }
.address { white-space: nowrap; }
.name, .result { min-width: 88pt; }
.limits { min-width: 52pt; }
.number { min-width: 42pt; padding-right: 8pt; text-align: right; }
.pass { color: #13692e; font-weight: bold; }
.fail { color: #b3261e; font-weight: bold; }
footer.grid { gap: 20pt; margin: 0; padding-top: 32pt; }
footer div { padding-top: 3pt; border-top: 0.5pt solid #555; }
`;

const READINGS_SECTION = `
<h2>Readings</h2>
<p class="muted legend">Pass is a live reading inside its limits. Fail is a reading outside them, no measurement where limits are set, or a register that could not be read.</p>
<table>
  <thead><tr>
    <th>Register</th><th>Slave</th><th>Address</th>
    <th class="number">Value</th><th>Limits</th><th>Time</th><th>Result</th>
  </tr></thead>
  {{#checks}}
  <tr>
    <td class="name">{{label}}</td><td>{{slaveId}}</td><td class="address">{{address}}</td>
    <td class="number"><b>{{value}}</b></td><td class="limits">{{limits}}</td><td>{{time}}</td>
    <td class="result {{outcome}}">{{result}}{{#reason}}: {{reason}}{{/reason}}</td>
  </tr>
  {{/checks}}
</table>`;

const WRITES_SECTION = `
<h2>Writes</h2>
{{^writes}}<p class="muted">No value was written from Monitor since polling started.</p>{{/writes}}
{{#writes.length}}
<table>
  <thead><tr>
    <th>Register</th><th>Slave</th><th>Address</th>
    <th class="number">Old</th><th class="number">New</th><th class="number">Read back</th>
    <th>Time</th><th>Result</th>
  </tr></thead>
  {{#writes}}
  <tr>
    <td class="name">{{label}}</td><td>{{slaveId}}</td><td class="address">{{address}}</td>
    <td class="number">{{oldValue}}</td><td class="number"><b>{{newValue}}</b></td><td class="number">{{readBackValue}}</td>
    <td>{{time}}</td><td class="result {{outcome}}">{{result}}</td>
  </tr>
  {{/writes}}
</table>
{{/writes.length}}`;

const STATISTICS_SECTION = `
<h2>Link statistics</h2>
{{^slaves}}<p class="muted">This profile has not been polled.</p>{{/slaves}}
{{#slaves.length}}
<table>
  <thead><tr>
    <th>Slave</th><th class="number">Sent</th><th class="number">Good</th><th class="number">Errors</th>
    <th class="number">Fastest</th><th class="number">Average</th><th class="number">Slowest</th><th>Errors by cause</th>
  </tr></thead>
  {{#slaves}}
  <tr>
    <td>{{slaveId}}</td><td class="number">{{sentCount}}</td><td class="number">{{successCount}}</td><td class="number">{{errorCount}}</td>
    {{#responseTimes}}<td class="number">{{.}}</td>{{/responseTimes}}
    <td>{{#causes}}<div>{{.}}</div>{{/causes}}{{^causes}}None{{/causes}}</td>
  </tr>
  {{/slaves}}
</table>
{{/slaves.length}}`;

/** A Mustache template; renderReport supplies its values. */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Commissioning report: {{profileName}}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
  <div><h1>Commissioning report</h1><div class="subject">{{profileName}}</div></div>
  <div class="date"><b>{{date}}</b><div class="muted">{{time}}</div></div>
</header>
<dl class="grid">{{#details}}<div><dt>{{label}}</dt><dd>{{text}}</dd></div>{{/details}}</dl>
<div class="grid">
  <div class="count {{#counts.pass}}pass{{/counts.pass}}"><b>{{counts.pass}}</b> passed</div>
  <div class="count {{#counts.fail}}fail{{/counts.fail}}"><b>{{counts.fail}}</b> failed</div>
  <div class="count"><b>{{counts.unchecked}}</b> not checked</div>
</div>
{{^isPolling}}<p class="warning">Polling was not running when this report was made, so no reading is live.</p>{{/isPolling}}
{{#notes}}<h2>Notes</h2><p class="notes">{{notes}}</p>{{/notes}}
${READINGS_SECTION}
${WRITES_SECTION}
<div class="closing">
${STATISTICS_SECTION}
<footer class="grid muted"><div>Technician’s signature</div><div>Client’s signature</div><div>Date</div></footer>
</div>
</body>
</html>`;
