const STYLES = `
  :root { color-scheme: light dark; --accent: light-dark(#2952cc, #a9bfff); }
  body { margin: 0 16px; font: 16px/1.5 system-ui, sans-serif;
    background: light-dark(#f1f3f8, #16181d); }
  main { max-width: 380px; margin: 6vh auto; padding: 24px; border-radius: 20px;
    background: light-dark(#fff, #22252c); }
  h1 { margin: 8px 0 16px; font-size: 24px; line-height: 1.25; font-weight: 600; }
  small { color: light-dark(#5a6070, #aab0be); }
  ul { padding-left: 20px; font-size: 14px; }
  label { display: flex; gap: 12px; align-items: center; margin: 8px 0; padding: 14px;
    border: 1px solid light-dark(#d5d9e3, #444956); border-radius: 12px; }
  input { flex: none; width: 18px; height: 18px; margin: 0; accent-color: var(--accent); }
  footer { display: flex; gap: 12px; margin: 24px 0 0; }
  button { flex: 1; min-height: 48px; border: 1px solid var(--accent); border-radius: 24px;
    font: inherit; font-weight: 600; color: var(--accent); background: none; cursor: pointer; }
  button:last-child { color: light-dark(#fff, #16181d); background: var(--accent); }
`;

/** Returns a page of the fake Google server. */
export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLES}</style>
      <main>
        <small>Local test server. This is not Google.</small>
        <h1>${title}</h1>
        ${contentHtml}
      </main>
    </html>`;
}
