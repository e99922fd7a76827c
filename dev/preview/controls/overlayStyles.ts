/** Deliberately unlike the app, so that nobody mistakes the overlay for one of its screens. */
export const OVERLAY_CSS = `
  #root { flex-direction: column; }
  #root > div:first-of-type { min-height: 0; }
  .dev-controls, .dev-reminder { font: 13px/1.4 system-ui, sans-serif; color: #f2f2f2; color-scheme: dark; }
  .dev-controls { flex: none; background: #26282c; }
  .dev-controls button, .dev-controls select, .dev-controls input { font: inherit; }
  .dev-controls a { color: #9ecbff; }
  .dev-toggle { width: 100%; height: 24px; border: 0; background: none; color: #c9ccd1; cursor: pointer; }
  .dev-panel { display: flex; flex-wrap: wrap; gap: 8px; max-height: 40vh; overflow: auto; padding: 0 8px 8px; }
  .dev-panel fieldset { flex: 1 1 240px; min-width: 0; display: grid; gap: 6px; align-content: start; margin: 0; border: 1px solid #55585e; border-radius: 6px; }
  .dev-panel label { display: flex; justify-content: space-between; align-items: center; gap: 8px; }
  .dev-row { display: flex; flex-wrap: wrap; gap: 6px 10px; }
  .dev-reminder { position: fixed; z-index: 1; top: 8px; left: 8px; right: 8px; max-width: 420px; margin: 0 auto; display: flex; border-radius: 16px; background: #33363c; box-shadow: 0 6px 24px #0006; }
  .dev-reminder button { min-width: 44px; min-height: 44px; border: 0; background: none; color: inherit; font: inherit; font-size: 15px; cursor: pointer; }
  .dev-reminder button:first-child { flex: 1; display: grid; padding: 12px 0 12px 16px; text-align: left; overflow-wrap: anywhere; }
`;
