import { RasterLayer, RasterSource, SymbolLayer, VectorSource } from '@rnmapbox/maps';
import { palette } from '../../constants/colors';
import { typeScale } from '../../constants/metrics';

/**
 * Mapbox draws no layer until its style has loaded. This one needs no network, so our own shapes
 * always show, and the imagery appears under them when it can be fetched or is cached.
 */
export const BLANK_STYLE = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': palette.inkMuted } }],
});

export default function MapboxImagery() {
  return (
    <>
      <RasterSource id="satellite" url="mapbox://mapbox.satellite" tileSize={256}>
        <RasterLayer id="imagery" aboveLayerID="ground" style={layers.imagery} />
      </RasterSource>
      <VectorSource id="streets" url="mapbox://mapbox.mapbox-streets-v8">
        <SymbolLayer id="placeNames" sourceLayerID="place_label" style={layers.placeName} />
      </VectorSource>
    </>
  );
}

const layers = {
  imagery: { rasterOpacity: 1 },
  placeName: {
    textField: ['get', 'name'],
    textSize: typeScale.label.fontSize,
    textColor: palette.surface,
    textHaloColor: palette.ink,
    textHaloWidth: 1,
  },
};
