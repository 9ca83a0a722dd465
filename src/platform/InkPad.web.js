import { useEffect, useEffectEvent, useRef } from 'react';
import { colors } from '../theme';
import loadLateScripts from './loadLateScripts';

const FILL = { position: 'absolute', width: '100%', height: '100%', cursor: 'crosshair' };

async function startPad(canvas, onStrokes, signal) {
  await loadLateScripts();
  const { default: Pad } = await import('signature_pad');
  if (signal.aborted) return;
  const pad = new Pad(canvas, {
    penColor: colors.text,
    minWidth: 1.5,
    maxWidth: 3,
    minDistance: 2,
  });
  pad.addEventListener('endStroke', () => onStrokes(pad.toData()));
  // A canvas is wiped by a change of size, as when the phone is turned.
  const sizes = new ResizeObserver(() => {
    const ratio = window.devicePixelRatio;
    canvas.width = canvas.offsetWidth * ratio;
    canvas.height = canvas.offsetHeight * ratio;
    canvas.getContext('2d').scale(ratio, ratio);
    pad.redraw();
  });
  sizes.observe(canvas);
  signal.addEventListener('abort', () => {
    sizes.disconnect();
    pad.off();
  });
}

export default function InkPad({ label, onStrokes, onFailure }) {
  const canvas = useRef(null);
  const report = useEffectEvent(onStrokes);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    const closing = new AbortController();
    startPad(canvas.current, (strokes) => report(strokes), closing.signal).catch((error) =>
      fail(error),
    );
    return () => closing.abort();
  }, []);
  return <canvas ref={canvas} role="img" aria-label={label} style={FILL} />;
}
