// Run by gjs: shows a page in WebKitGTK, wired as react-native-webview wires it on iOS.
// Each line in or out is a JSON string. The first two lines in are the page's address and its HTML.
/* eslint-disable import/no-unresolved */
import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import System from 'system';

Gtk.init(null);
const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }), buffer_size: 2 ** 20 });
const nextLine = () => JSON.parse(input.read_line_utf8(null)[0]);
const url = nextLine();
const html = nextLine();

const view = new WebKit.WebView({ is_ephemeral: true });
// WebKitGTK 2.50 crashes in AudioData.copyTo. Without WebCodecs it decodes AAC as iOS before 26 does.
const features = WebKit.Settings.get_all_features();
for (let at = 0; at < features.get_length(); at++) {
  const feature = features.get(at);
  if (feature.get_identifier() === 'WebCodecsAudio') view.get_settings().set_feature_enabled(feature, false);
}

// gjs drops the signals that come while it collects garbage in steps, so it never gets enough to start on that.
let garbage = 0;
function discard(text) {
  if ((garbage += text.length) < 2 ** 22) return;
  garbage = 0;
  System.gc();
}

const content = view.get_user_content_manager();
content.connect('script-message-received::app', (_, result) => {
  const text = result.get_js_value().to_string();
  print(JSON.stringify(text));
  discard(text);
});
content.register_script_message_handler('app');
content.add_script(
  WebKit.UserScript.new(
    'window.ReactNativeWebView = { postMessage: (text) => window.webkit.messageHandlers.app.postMessage(text) };',
    WebKit.UserContentInjectedFrames.TOP_FRAME,
    WebKit.UserScriptInjectionTime.START,
    null,
    null,
  ),
);

function relay() {
  input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_, result) => {
    const [line] = input.read_line_finish_utf8(result);
    if (line === null) return Gtk.main_quit();
    view.evaluate_javascript(JSON.parse(line), -1, null, null, null, null);
    discard(line);
    relay();
  });
}

const frame = new Gtk.Window({ default_width: 1, default_height: 1 });
frame.add(view);
frame.show_all();
view.load_html(html, url);
relay();
Gtk.main();
