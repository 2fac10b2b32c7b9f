import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';

const PAGE = Asset.fromModule(require('../../../generated/viewer.html')).uri;

const keepPage = () => fetch(PAGE).catch(() => {});

export function PdfFrame({ ref, title, onMessage }) {
  const frame = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ send: (text) => frame.current?.contentWindow.postMessage(text, '*') }),
    [],
  );

  // On a first visit the page may load before the service worker runs, so it is asked for again to be kept.
  useEffect(() => navigator.serviceWorker?.addEventListener('controllerchange', keepPage), []);

  useEffect(() => {
    const listener = ({ source, origin, data }) =>
      source === frame.current.contentWindow && origin === 'null' && onMessage(data);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);

  // Without allow-same-origin the service worker could not supply the page offline. The page's own response
  // header takes that permission away again, and a page that kept the app's origin is ignored above.
  return (
    <iframe
      ref={frame}
      title={title}
      src={PAGE}
      sandbox="allow-scripts allow-same-origin"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      data-testid="pdf-frame"
    />
  );
}
