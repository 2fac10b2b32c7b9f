import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import { TRANSIENT } from '../../config/queryClient';
import { useStyles } from './viewer.styles';

async function readPage() {
  const { localUri } = await Asset.fromModule(require('../../../generated/viewer.html')).downloadAsync();
  return { html: await new File(localUri).text() };
}

/** Holds the viewer page. `ref.send(text)` and `onMessage(text)` carry messages to and from it. */
export function PdfFrame({ ref, title, onMessage, onCrash }) {
  const styles = useStyles();
  const view = useRef(null);
  useImperativeHandle(ref, () => ({ send: (text) => view.current?.postMessage(text) }), []);
  const { data: source } = useQuery({
    ...TRANSIENT,
    queryKey: ['viewerPage'],
    queryFn: readPage,
    networkMode: 'always',
    staleTime: 'static',
  });
  return (
    source && (
      <WebView
        ref={view}
        aria-label={title}
        source={source}
        // An address outside this list would be handed to the system's browser, not refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
        setBuiltInZoomControls={false}
        textZoom={100}
        bounces={false}
        style={styles.stage}
      />
    )
  );
}
