const { useEffect, useImperativeHandle, useRef } = require('react');
const { openWebKitView } = require('../../../../testing/src/webkit-view.cjs');

/** react-native-webview over a real WebKit, so that the engine that ships does the work. */
exports.WebView = function WebView({ ref, source: { html, baseUrl }, onMessage }) {
  const view = useRef();
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => view.current.injectJavaScript(script) }));
  useEffect(() => {
    view.current = openWebKitView({ html, baseUrl }, (data) => onMessage({ nativeEvent: { data } }));
    return () => void view.current.close();
  }, [html, baseUrl]);
  return null;
};
