export const FLIGHT_STYLES = `
.item + .item .leg { padding-top: 0.8rem; }
.layover { margin-bottom: 0.8rem; color: var(--muted); font-weight: 500; text-align: center; }
.flight { border: 1px solid var(--rule); border-radius: 0.7rem; }
.flight-heading {
  display: flex; gap: 1.5rem; padding: 0.6rem 1.3rem; border-radius: 0.65rem 0.65rem 0 0;
  background: var(--tint);
}
.flight-heading > p { flex: 1; }
.status { font-weight: 700; white-space: nowrap; }
.status.success { color: #18743a; }
.status.warning { color: #8a5a00; }
.status.error { color: #c62835; }
.route { display: flex; gap: 1rem; padding: 0.8rem 1.3rem; }
.airport { flex: 1; min-width: 0; }
.airport:last-child { text-align: right; }
.airport-time { font-size: 1.9rem; font-weight: 700; line-height: 1.25; }
.airport-code { color: var(--brand); }
.day-marker { margin-left: 0.15rem; font-size: 0.95rem; font-weight: 700; line-height: 0; }
.path { flex: none; width: 12rem; color: var(--muted); font-size: 0.92rem; text-align: center; }
.path-line { display: flex; align-items: center; gap: 0.5rem; height: 2.3rem; }
.path-line::before, .path-line::after { content: ''; flex: 1; border-top: 1px solid var(--brand); }
.path-line svg { width: 1.3rem; height: 1.3rem; fill: var(--brand); }
.services { padding: 0.65rem 1.3rem; border-top: 1px dashed var(--rule); }
.services .facts { gap: 0.4rem 1.5rem; }
.services .facts > div { flex: 1 1 auto; }
.services th, .services td { padding: 0.13rem 1rem 0.13rem 0; vertical-align: top; }
.services table { table-layout: fixed; }
.services tr > :first-child { width: 27%; }
.services .seat { width: 8%; }
.services .meal { width: 31%; }
.services .baggage { width: 21%; }
.services tr > :last-child { padding-right: 0; }
.services tbody th { font-weight: 500; }

.day {
  padding: 0.5rem 1.3rem; border-radius: 0.5rem; background: var(--tint);
  font-size: 1.1rem; font-weight: 700;
}
.item + .item .day { margin-top: 0.9rem; }
.day + .step { margin-top: 0.8rem; }
.step { display: flex; }
.step-time { flex: none; width: 7.8rem; padding-left: 1.3rem; }
.step-title { font-size: 1.3rem; font-weight: 700; line-height: 1.7rem; }
.step-detail { margin-left: 0.6rem; }
.step-body { position: relative; flex: 1; min-width: 0; padding-left: 1.6rem; }
.step-body::before, .step-body::after { position: absolute; left: 0; box-sizing: border-box; }
.departure .step-body::before, .connection .step-body::before {
  content: ''; top: 0.85rem; bottom: -0.85rem; margin-left: -1px; border-left: 2px solid var(--brand);
}
.connection .step-body::before { top: 0; bottom: 0; border-color: var(--rule); }
.departure .step-body::after, .arrival .step-body::after {
  content: ''; top: 0.35rem; width: 1rem; height: 1rem; margin-left: -0.5rem;
  border: 2px solid var(--brand); border-radius: 50%; background: #fff;
}
.arrival:not(:last-child) .step-body::before {
  content: ''; top: 0.85rem; bottom: 0; margin-left: -1px; border-left: 2px solid var(--rule);
}
.arrival .step-body::after { background: var(--brand); }
.connection .step-body { padding-top: 0.9rem; padding-bottom: 0.9rem; font-weight: 500; }
.step .flight { margin: 0.5rem 0 0.6rem; }
.step .flight-heading { background: none; }
`;
