import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ViewRectangle } from '@/domain/offlineRegion';
import { fixedColors, floatingShadow, radii, sizes } from '@/theme';

const MIN_SIDE_FRACTION = 0.2;
const EDGE_MARGIN_FRACTION = 0.05;
const HANDLE_SIZE = 22;

type Edge = keyof ViewRectangle;

const corners = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

function moveEdge(rectangle: ViewRectangle, edge: Edge, deltaFraction: number): number {
  const [min, max] = {
    left: [EDGE_MARGIN_FRACTION, rectangle.right - MIN_SIDE_FRACTION],
    top: [EDGE_MARGIN_FRACTION, rectangle.bottom - MIN_SIDE_FRACTION],
    right: [rectangle.left + MIN_SIDE_FRACTION, 1 - EDGE_MARGIN_FRACTION],
    bottom: [rectangle.top + MIN_SIDE_FRACTION, 1 - EDGE_MARGIN_FRACTION],
  }[edge];
  return Math.min(max, Math.max(min, rectangle[edge] + deltaFraction));
}

interface RegionSelectorProps {
  rectangle: ViewRectangle;
  onChange: (rectangle: ViewRectangle) => void;
}

/** A rectangle with draggable corners. Other touches reach the map below it. */
export function RegionSelector({ rectangle, onChange }: RegionSelectorProps): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const dragStart = useRef({ pageX: 0, pageY: 0, rectangle });

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStart.current = { pageX, pageY, rectangle };
  }

  function dragCorner(
    verticalEdge: Edge,
    horizontalEdge: Edge,
    { nativeEvent: { pageX, pageY } }: GestureResponderEvent,
  ): void {
    const start = dragStart.current;
    onChange({
      ...start.rectangle,
      [horizontalEdge]: moveEdge(start.rectangle, horizontalEdge, (pageX - start.pageX) / width),
      [verticalEdge]: moveEdge(start.rectangle, verticalEdge, (pageY - start.pageY) / height),
    });
  }

  const margins = {
    left: rectangle.left * width,
    top: rectangle.top * height,
    right: (1 - rectangle.right) * width,
    bottom: (1 - rectangle.bottom) * height,
  };
  const shadeWidths = {
    borderLeftWidth: margins.left,
    borderTopWidth: margins.top,
    borderRightWidth: margins.right,
    borderBottomWidth: margins.bottom,
  };
  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[StyleSheet.absoluteFill, styles.shade, shadeWidths]} />
      <View style={[styles.frame, margins]} />
      {corners.map(([verticalEdge, horizontalEdge]) => (
        <View
          key={verticalEdge + horizontalEdge}
          aria-label={`Region corner, ${verticalEdge} ${horizontalEdge}`}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startDrag}
          onResponderMove={(event) => dragCorner(verticalEdge, horizontalEdge, event)}
          style={[
            styles.handleTarget,
            { left: rectangle[horizontalEdge] * width, top: rectangle[verticalEdge] * height },
          ]}
        >
          <View style={styles.handle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  shade: { borderColor: fixedColors.scrim, opacity: 0.45, pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: 3, borderColor: fixedColors.routeBlue, pointerEvents: 'none' },
  handleTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: fixedColors.routeBlue,
    backgroundColor: fixedColors.white,
    boxShadow: floatingShadow,
  },
});
