// The WebView's bridge carries only strings: messages out of the page, and scripts into it.
import type { Frame, WorkerFault } from './protocol';

const FAULT_MARK = '!';

/**
 * One call with one JSON argument, which JavaScriptCore runs without compiling it. It would compile the script of
 * the WebView's own `postMessage`, and keep ten seconds' worth of those. Base64 needs no escaping.
 */
export function frameToScript({ head, body }: Frame<string>): string {
  return `receiveFrame({"head":${JSON.stringify(head)}${body === undefined ? '' : `,"body":"${body}"`}});`;
}

/** A frame's JSON, then a line break and its base64 if it has a body. */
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
