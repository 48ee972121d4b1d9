import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Line, Path, Polygon, Rect } from 'react-native-svg';
import { MARKER_ROWS } from '@leafwall/core/cloud/marker.js';
import { palette, tones } from '../../../constants/colors';

export const PICTURE = { width: 320, height: 190 };

const WOOD = tones.caution.text;
const TRUNKS_X = [22, 77, 132, 188, 243, 298];
const MARKER_CELL = 3;

function RowPlant({ x }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Line y1={80} y2={112} stroke={WOOD} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={-15} cy={71} r={19} fill={palette.action} />
      <Circle cx={15} cy={69} r={20} fill={palette.action} />
      <Circle cx={-14} cy={51} r={18} fill={palette.leaf} />
      <Circle cx={14} cy={46} r={18} fill={palette.leaf} />
      <Circle cx={1} cy={62} r={13} fill={palette.leaf} />
    </G>
  );
}

function MarkerOnStake() {
  const blackCells = MARKER_ROWS.flatMap((cells, row) =>
    [...cells].map((cell, column) => (cell === '#' ? `M${column} ${row}h1v1h-1z` : '')),
  );
  return (
    <G transform="translate(160 66)">
      <Line y1={20} y2={54} stroke={WOOD} strokeWidth={3} strokeLinecap="round" />
      <Rect x={-13} width={26} height={32} rx={2} fill={palette.surface} stroke={palette.ink} />
      <Path
        d={blackCells.join('')}
        transform={`translate(-9 7) scale(${MARKER_CELL})`}
        fill={palette.ink}
      />
    </G>
  );
}

function WhatThePhoneSees() {
  return (
    <G fill={palette.surface} stroke={palette.ink} strokeLinejoin="round">
      <Polygon points="40,120 69,134 122,120" fillOpacity={0.7} stroke="none" />
      <Rect x={40} y={12} width={82} height={108} rx={4} fillOpacity={0.25} strokeDasharray="5 4" />
    </G>
  );
}

function Walker() {
  return (
    <G transform="translate(48 122)" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-4 36L-7 58M4 36L11 58" stroke={palette.ink} strokeWidth={7} />
      <Path d="M6 15L16 23L21 15" fill="none" stroke={palette.sky} strokeWidth={5} />
      <Rect x={-10} y={10} width={20} height={28} rx={7} fill={palette.sky} />
      <Rect x={17} y={2} width={9} height={15} rx={2} fill={palette.ink} />
      <Rect x={18.5} y={3.5} width={6} height={12} rx={1} fill={palette.skyText} />
      <Circle cy={3} r={7} fill={WOOD} />
      <Path d="M-7 0A7 8 0 0 1 7 0z" fill={tones.caution.mark} />
      <Ellipse rx={13} ry={2.5} fill={tones.caution.mark} />
    </G>
  );
}

/** A row from the alley: the marker halfway along it, and a walker who faces it and moves right. */
export default memo(function WalkPicture() {
  const { width, height } = PICTURE;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={tones.info.tint} />
      <Rect y={100} width={width} height={height} fill={tones.caution.tint} />
      {TRUNKS_X.map((x) => (
        <RowPlant key={x} x={x} />
      ))}
      <MarkerOnStake />
      <WhatThePhoneSees />
      <Walker />
      <G fill="none" stroke={palette.ink} strokeWidth={3} strokeLinecap="round">
        <Path d="M76 172H288" strokeDasharray="1 8" />
        <Path d="M286 164L295 172L286 180" strokeLinejoin="round" />
      </G>
    </Svg>
  );
});
