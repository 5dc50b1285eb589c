/** The web app starts its worker itself, and needs no page for it. */
export function EngineView(): null {
  return null;
}
