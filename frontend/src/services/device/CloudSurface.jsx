import { GLView } from 'expo-gl';
import { useEffect, useState } from 'react';
import { createCloudPainter } from './cloudPainter';

/**
 * Draws a decoded `cloud` through a three `camera`. A context keeps its first size and cloud,
 * so give the surface a new key to change either.
 */
export default function CloudSurface({ cloud, camera, style }) {
  const [painter, setPainter] = useState(null);

  useEffect(() => {
    const frame = requestAnimationFrame(() => painter?.paint(camera));
    return () => cancelAnimationFrame(frame);
  }, [painter, camera]);

  return (
    <GLView
      msaaSamples={0}
      onContextCreate={(gl) => setPainter({ paint: createCloudPainter(gl, cloud) })}
      style={style}
    />
  );
}
