export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  --muted: #565d66; --rule: #d9dde2;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%;
}
body {
  color: #1f2328; font: 1rem/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
}
table { width: 100%; border-collapse: collapse; }
th { font-weight: inherit; text-align: left; }
h2, dt, thead th, .label { font-size: 0.8rem; letter-spacing: 0.05em; text-transform: uppercase; }
h2 { margin-bottom: 0.6rem; color: var(--brand); font-size: 0.92rem; break-after: avoid; }
dt, thead th, .label, .muted { color: var(--muted); }
section { margin-top: 1.4rem; }
.block { break-inside: avoid; }
.paragraph { white-space: pre-line; }
.nowrap { white-space: nowrap; }
.columns { display: flex; gap: 3rem; }
.columns > * { flex: 1; min-width: 0; }
.facts { display: flex; flex-wrap: wrap; gap: 0.4rem 2.8rem; }
.facts dd { font-weight: 500; }
.conditions > div + div { margin-top: 0.7rem; }

.banner { display: block; max-width: 100%; max-height: 8.4rem; margin: 0 auto; border-radius: 0.5rem; }
header .banner { margin-bottom: 1.2rem; }
.letterhead {
  display: flex; align-items: center; gap: 1.2rem; padding-bottom: 1.2rem;
  border-bottom: 0.25rem solid var(--brand);
}
.logo { flex: none; max-width: 13rem; max-height: 4.8rem; object-fit: contain; }
.agency { flex: 1; min-width: 0; }
.agency-name, h1 { font-size: 1.65rem; font-weight: 700; line-height: 1.25; }
.letterhead.long { align-items: flex-start; }
.letterhead.long .agency { font-size: 0.87rem; }
.letterhead.long .agency-name { margin-bottom: 0.2rem; font-size: 1.15rem; }
.document-title { flex: none; align-self: flex-start; margin-left: 1rem; text-align: right; }
h1 { color: var(--brand); }
.header-text { padding: 0.6rem 1rem; background: var(--tint); text-align: center; }

.passenger { padding: 1rem 0; border-bottom: 1px solid var(--rule); }
.passenger-row { display: flex; align-items: center; gap: 2rem; }
.passenger-details { flex: 1; min-width: 0; }
.passenger-name { margin-right: 0.3rem; font-size: 1.6rem; font-weight: 700; line-height: 1.3; }
.passenger-name .long { font-size: 1.15rem; }
.passenger .facts { margin-top: 0.5rem; }
.reference { font-size: 1.3rem; font-weight: 700; }
.passenger.listed { padding: 0.7rem 0; }
.listed .passenger-name { font-size: 1.25rem; }
.listed .facts { margin-top: 0.2rem; }
.listed .reference { font-size: 1.1rem; }
.barcode { flex: none; width: 23rem; }
.barcode svg { display: block; width: 100%; background: #fff; }
.note {
  margin-top: 0.7rem; padding: 0.5rem 0.9rem; border-left: 0.25rem solid var(--brand);
  background: var(--tint);
}
.booking {
  display: flex; align-items: center; justify-content: space-between; gap: 2rem;
  padding: 1.2rem 0; border-bottom: 1px solid var(--rule);
}
.booking .facts { flex: none; text-align: right; }
.booking .reference, .trip-title { font-size: 1.6rem; font-weight: 700; line-height: 1.3; }

.price th, .price td { padding: 0.2rem 0; vertical-align: top; }
.price td {
  padding-left: 1rem; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums;
}
.price tbody tr:last-child > * { padding-bottom: 0.6rem; }
.price tfoot { display: table-row-group; }
.price tfoot tr > * {
  padding-top: 0.6rem; border-top: 1px solid; font-size: 1.3rem; font-weight: 700;
}
.fare-cards {
  display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 0.8rem;
  margin-bottom: 0.8rem;
}
.fare-card {
  padding: 0.8rem 1rem; border: 1px solid var(--rule); border-radius: 0.7rem;
}
.fare-card h3 { margin-bottom: 0.3rem; font-size: 1rem; }
.fare-card .price tbody tr:not(:last-child) > * { padding-bottom: 0; }
.fare-card .price tfoot tr > * { padding-top: 0.4rem; border-color: var(--rule); font-size: 1rem; }
.grand-total {
  display: flex; justify-content: space-between; gap: 1rem; padding: 0.8rem 1rem;
  border-radius: 0.7rem; background: var(--tint); font-size: 1.3rem; font-weight: 700;
}

.notices { padding-left: 1.2rem; font-size: 0.95rem; }
.notices li + li { margin-top: 0.15rem; }
footer {
  margin-top: 1.3rem; padding-top: 0.8rem; border-top: 1px solid var(--rule);
  font-size: 0.87rem; break-before: avoid;
}
footer p + p { margin-top: 0.3rem; }
footer .banner { margin-top: 0.8rem; }
.footer-row { display: flex; align-items: flex-end; justify-content: space-between; gap: 1.5rem; }
`;
