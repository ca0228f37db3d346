/** The light theme's colors, with fonts that both phones have. `PdfPrinter` sets the page margins. */
export const SUMMARY_STYLES = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: #2B1F2E; font: 11px/15px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1, h2, .highlight b { font-family: Georgia, 'Noto Serif', serif; font-weight: 400; }
h1 { font-size: 32px; line-height: 38px; overflow-wrap: anywhere; }
h2 { margin: 18px 0 6px; font-size: 17px; line-height: 22px; break-after: avoid; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
  padding-bottom: 12px; border-bottom: 2px solid #45284A; font-size: 13px; line-height: 19px; }
header > :last-child { flex: none; text-align: right; }
small, .muted { color: #675A68; font-size: inherit; font-weight: 400; }
.feed { --tint: #FCE2D6; --accent: #EE8A6B; --strong: #A63D24; }
.diaper { --tint: #DAF0E3; --accent: #5FB98C; --strong: #1C6847; }
.pump { --tint: #EAE2F8; --accent: #9D84DC; --strong: #5B3FA3; }
.sleep { --tint: #DEE8F8; --accent: #8FB0E3; --strong: #2C5390; }
.growth { --tint: #F9E0EA; --accent: #E083AA; --strong: #9C2F60; }
.columns { display: flex; gap: 8px; margin-top: 14px; }
.columns > * { flex: 1 1 auto; }
.highlight { max-width: 34%; padding: 10px 14px; border-radius: 12px; background: var(--tint); color: var(--strong); }
.highlight b { display: block; font-size: 23px; line-height: 28px; white-space: nowrap; }
.charts { gap: 24px; }
.charts figure { flex: 1; }
figcaption { margin-bottom: 4px; font-weight: 600; }
figcaption::first-letter { text-transform: uppercase; }
svg { display: block; width: 100%; height: 48px; border-bottom: 1px solid #EADFD4; fill: var(--accent); }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr, section { break-inside: avoid; }
th, td { padding: 3px 5px; border-bottom: 1px solid #EADFD4; text-align: center; font-weight: 400; }
th[scope=row], thead tr:first-child th:first-child { text-align: left; }
thead th { vertical-align: bottom; border-bottom: 0; background: var(--tint, #F2EAE1); color: var(--strong); font-weight: 600; }
th[scope=colgroup] { padding: 5px 5px 0; font-size: 9px; letter-spacing: 0.08em; text-transform: uppercase; }
.days th[scope=row] { width: 21%; }
.days tbody, .growth th[scope=row] { white-space: nowrap; }
.average > * { background: #FBF6F0; font-weight: 700; }
.list th { white-space: pre-wrap; overflow-wrap: anywhere; }
.list td { width: 36%; color: #675A68; text-align: right; vertical-align: top; }
.remark { margin-top: 6px; }
.caption { margin-top: 6px; color: #675A68; font-size: 9.5px; line-height: 13px; }
`;
