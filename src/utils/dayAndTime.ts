const STYLE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

/** A stored moment, in the styles that the device's region has for lists. */
export function dayAndTime(iso: string): string {
  return STYLE.format(new Date(iso));
}
