import { boundsOf, middleOf } from '@leafwall/core/geo/bounds.js';
import { localPlane } from '@leafwall/core/geo/localPlane.js';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { palette } from '../../constants/colors';
import { radius } from '../../constants/metrics';

const FILLED_SHARE = 0.68;

function outlinePath({ coordinates: rings }, size) {
  const bounds = boundsOf(rings[0]);
  const { toMetres } = localPlane(middleOf(bounds));
  const pixelsPerM = (FILLED_SHARE * size) / (2 * Math.max(...toMetres(bounds.slice(2))));
  function pixelText(corner) {
    const [east, north] = toMetres(corner);
    return [east, -north].map((metres) => (size / 2 + metres * pixelsPerM).toFixed(1)).join();
  }
  return rings.map((ring) => `M${ring.map(pixelText).join('L')}Z`).join('');
}

/** A tile with the plot's own shape, which its grower knows at a glance. */
export default function PlotOutline({ boundary, size }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size}>
        <Path
          d={outlinePath(boundary, size)}
          fill={palette.lime}
          fillOpacity={0.25}
          fillRule="evenodd"
          stroke={palette.lime}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, backgroundColor: palette.forest },
});
