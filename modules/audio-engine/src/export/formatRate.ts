/** "44.1 kHz", with every digit that tells one rate from another. */
export function formatRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`;
}
