// The WebView's bridge carries only strings: a frame's JSON, then a line break and its base64 if it has a body.
import type { Frame, WorkerFault } from './protocol';

const FAULT_MARK = '!';

export function frameToText({ head, body }: Frame<string>): string {
  return body === undefined ? head : `${head}\n${body}`;
}

export function textToFrame(text: string): Frame<string> {
  const cut = text.indexOf('\n');
  return cut < 0 ? { head: text } : { head: text.slice(0, cut), body: text.slice(cut + 1) };
}

export function faultToText(fault: WorkerFault): string {
  return FAULT_MARK + fault;
}

export function textToFault(text: string): WorkerFault | null {
  return text.startsWith(FAULT_MARK) ? (text.slice(FAULT_MARK.length) as WorkerFault) : null;
}
