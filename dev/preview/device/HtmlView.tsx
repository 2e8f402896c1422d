import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlViewProps } from '../../../src/services/device/types';

/** The width in the documents' viewport meta tag, which an iframe ignores. */
const VIEWPORT_WIDTH = 794;

/** Scales the document to the available width, as a phone's WebView does. */
export function HtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = size.width / VIEWPORT_WIDTH;
  return (
    <View
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            ...FRAME_STYLE,
            height: size.height / scale,
            transform: `scale(${scale})`,
          }}
        />
      )}
    </View>
  );
}

const FRAME_STYLE = {
  position: 'absolute',
  width: VIEWPORT_WIDTH,
  border: 0,
  transformOrigin: '0 0',
} as const;

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
