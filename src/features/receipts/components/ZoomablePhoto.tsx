import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { IconButton, Row } from '@/components/ui';
import { space, themedStyles } from '@/theme';
import {
  maxScale,
  movementBetween,
  moveZoom,
  WHOLE,
  type Movement,
  type Point,
  type Size,
} from '../zoom';
import { JpegImage } from './JpegImage';

const MIDDLE: Point = { x: 0, y: 0 };

/** Pinch, drag or use the buttons. A ScrollView would zoom on iOS only. */
export function ZoomablePhoto({ jpeg }: { jpeg: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState<Size | null>(null);
  const [picture, setPicture] = useState<Size | null>(null);
  const [zoom, setZoom] = useState(WHOLE);
  const gesture = useRef({ middle: MIDDLE, fingers: [] as Point[] });

  function move(movement: Movement | null): void {
    if (movement && picture && frame) setZoom((now) => moveZoom(now, movement, picture, frame));
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const { middle, fingers: before } = gesture.current;
    const fingers = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - middle.x,
      y: pageY - middle.y,
    }));
    gesture.current = { middle, fingers };
    move(movementBetween(before, fingers));
  }

  function begin({ nativeEvent: touch }: GestureResponderEvent): void {
    if (!frame) return;
    const middle = {
      x: touch.pageX - touch.locationX + frame.width / 2,
      y: touch.pageY - touch.locationY + frame.height / 2,
    };
    gesture.current = { middle, fingers: [] };
  }

  const zoomBy = (factor: number) => (): void => move({ from: MIDDLE, to: MIDDLE, factor });
  const placed = {
    transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }],
  };

  return (
    <>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => {
          setFrame(nativeEvent.layout);
          setZoom(WHOLE);
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderStart={follow}
        onResponderMove={follow}
        onResponderEnd={follow}
      >
        <View style={[styles.picture, placed]}>
          <JpegImage
            jpeg={jpeg}
            accessible
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setPicture(source)}
            style={styles.picture}
          />
        </View>
      </View>
      <Row gap="lg" style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('receipts.zoom.out')}
          disabled={zoom.scale === 1}
          onPress={zoomBy(1 / 2)}
        />
        <IconButton
          icon="scan-outline"
          label={t('receipts.zoom.whole')}
          disabled={zoom.scale === 1}
          onPress={() => setZoom(WHOLE)}
        />
        <IconButton
          icon="add"
          label={t('receipts.zoom.in')}
          disabled={!picture || !frame || zoom.scale >= maxScale(picture, frame)}
          onPress={zoomBy(2)}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // Without touchAction, a browser would pinch the whole page.
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.sunken, touchAction: 'none' },
  picture: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
  controls: { justifyContent: 'center', padding: space.sm },
}));
